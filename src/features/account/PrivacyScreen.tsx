import type { ReactElement } from 'react';
import { DELETION_DELAY_DAYS } from '../../../contracts/account';
import { Intro } from '../../ui/Intro';
import { ListGroup, ListRow } from '../../ui/ListGroup';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Your data">
      <ScrollContent>
        <Intro
          title="What we keep and share"
          message="Weftline has no ads and no tracking. Your card details go only to the store."
        />
        <ListGroup label="What we keep">
          <ListRow
            icon="account-outline"
            title="Your profile"
            description="Your email address, name, role and country."
          />
          <ListRow
            icon="file-document-outline"
            title="Your application"
            description="The details and documents you sent for Pro Access."
          />
          <ListRow
            icon="package-variant-closed"
            title="Your orders"
            description="Orders, shipping addresses, templates and notifications."
          />
          <ListRow
            icon="account-multiple-outline"
            title="Clients and matches"
            description="Your salon’s client records, and your color matches with their photos."
          />
          <ListRow
            icon="cellphone"
            title="On this phone"
            description="Your bag, prices and clients, so they open offline. Signing out clears prices and clients, and keeps edits that haven’t synced."
          />
        </ListGroup>
        <ListGroup label="Who sees it">
          <ListRow
            icon="storefront-outline"
            title="Your team"
            description="Your name, your email address and the salon’s clients. Never your prices or orders."
          />
          <ListRow
            icon="shopping-outline"
            title="The store"
            description="Your name, email address, role and business name once you’re approved, and what you order."
          />
          <ListRow
            icon="check-decagram-outline"
            title="Reviewers and license registries"
            description="Our staff read your application. A state registry receives your license number to check it."
          />
          <ListRow
            icon="eyedropper-variant"
            title="Color analysis"
            description="A photo you match may go to an image analysis provider, without your name or your client’s."
          />
        </ListGroup>
        <ListGroup label="Your choice">
          <ListRow
            icon="trash-can-outline"
            title="Delete it any time"
            description={`Ask from the Account tab. We wait ${DELETION_DELAY_DAYS} days in case you change your mind.`}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
