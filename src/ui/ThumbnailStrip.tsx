import type { ReactElement } from 'react';
import { Row } from './Stack';
import { Thumbnail } from './Thumbnail';

interface ThumbnailStripProps {
  urls: (string | null | undefined)[];
  maxCount?: number;
}

/** Narrow previews of the first distinct `urls`. */
export function ThumbnailStrip({ urls, maxCount = 3 }: ThumbnailStripProps): ReactElement {
  return (
    <Row gap="xs">
      {[...new Set(urls)].slice(0, maxCount).map((url, index) => (
        <Thumbnail key={index} url={url} width={20} height={40} radius={6} />
      ))}
    </Row>
  );
}
