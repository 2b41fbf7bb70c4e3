import type { ReactElement } from 'react';
import { MAX_MOVE_UP_WEEKS } from '../../../../contracts/clients';
import { Column, Row } from '../../../ui/Stack';
import { Stepper } from '../../../ui/Stepper';
import { Text } from '../../../ui/Text';
import { describeMoveUpWeeks } from '../entryText';
import { ChipGroup } from './ChipGroup';

const INITIAL_CUSTOM_WEEKS = 6;

interface MoveUpFieldProps {
  weeks: number | null;
  onChange: (weeks: number | null) => void;
}

export function MoveUpField({ weeks, onChange }: MoveUpFieldProps): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="captionStrong">Move-up</Text>
      <ChipGroup
        accessibilityLabel="Move-up"
        options={[
          { value: null, label: describeMoveUpWeeks(null) },
          { value: weeks || INITIAL_CUSTOM_WEEKS, label: 'Custom' },
          { value: 0, label: describeMoveUpWeeks(0) },
        ]}
        selectedValue={weeks}
        onSelect={onChange}
      />
      {weeks ? (
        <Row gap="md">
          <Stepper
            itemLabel="weeks"
            value={weeks}
            min={1}
            max={MAX_MOVE_UP_WEEKS}
            onChange={onChange}
          />
          <Text>{describeMoveUpWeeks(weeks)}</Text>
        </Row>
      ) : (
        <Text variant="caption" color="textSecondary">
          {weeks === null
            ? 'K-tips every 16 weeks, wefts and tapes every 8.'
            : 'This client won’t appear in Due soon.'}
        </Text>
      )}
    </Column>
  );
}
