import type { QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import { Hono } from 'hono';
import { html } from 'hono/html';
import { DECISIONS, type ReviewDocument } from '../../functions/src/applications/reviewDocument';
import { runTask } from '../../functions/src/applications/runTasks';
import { TASK_COLLECTION } from '../../functions/src/applications/tasks';
import { firestore } from '../adminApp';
import { createDevServices } from '../functions/createDevServices';
import { renderConsolePage, type Html } from './page';

const MAX_LISTED_COUNT = 100;
const REVIEWS_PATH = '/reviews';

const DETAIL_FIELDS = [
  'status',
  'email',
  'role',
  'businessName',
  'country',
  'state',
  'licenseNumber',
  'checkResult',
  'storeAccount',
  'applicantReply',
  'message',
] as const;

function renderRow(name: string, value: unknown): Html {
  return html`<tr>
    <th width="150">${name}</th>
    <td>${value}</td>
  </tr>`;
}

function renderReview(snapshot: QueryDocumentSnapshot): Html {
  const review = snapshot.data() as ReviewDocument;
  const linksExpireAt: Timestamp = snapshot.get('linksExpireAt');
  // The page reloads until the trigger has answered the edit.
  const isPending = review.renewLinks || (review.decision !== '' && review.message === '');
  const path = `${REVIEWS_PATH}/${snapshot.id}`;
  return html`<section id="${snapshot.id}" aria-label="${review.email}">
    ${
      isPending &&
      html`<script>
        setTimeout(() => location.reload(), 1000);
      </script>`
    }
    <h2>${review.applicantName} <small>reviewQueue/${snapshot.id}</small></h2>
    <table>
      ${DETAIL_FIELDS.filter(name => review[name]).map(name => renderRow(name, review[name]))}
      ${review.evidence.map(({ name, url }) =>
        renderRow('evidence', html`<a href="${url}" target="_blank" rel="noreferrer">${name}</a>`),
      )}
      ${renderRow('linksExpireAt', linksExpireAt.toDate().toUTCString())}
      ${review.history.map(entry => renderRow('history', entry))}
    </table>
    <form method="post" action="${path}/decision">
      <label>decision <input name="decision" list="decisions" value="${review.decision}" /></label>
      <label>
        reviewerNote <input name="reviewerNote" size="56" value="${review.reviewerNote}" />
      </label>
      <button>Save</button>
    </form>
    <form method="post" action="${path}/links"><button>Renew links</button></form>
  </section>`;
}

function renderIntroduction(taskCount: number): Html {
  return html`<section>
    <p>
      These are the newest <code>reviewQueue</code> documents, which staff edit in the Firebase
      console. A decision is one of: ${DECISIONS.join(', ')}.
    </p>
    <datalist id="decisions">
      ${DECISIONS.map(decision => html`<option value="${decision}"></option>`)}
    </datalist>
    <p class="muted">
      Failed license checks, store links and emails: ${taskCount}. The emulator runs no schedule.
    </p>
    <form method="post" action="${REVIEWS_PATH}/retries"><button>Retry them now</button></form>
  </section>`;
}

export function createReviewRoutes(): Hono {
  const reviews = firestore.collection('reviewQueue');
  const failedTasks = firestore.collection(TASK_COLLECTION).where('failureCount', '>', 0);
  return new Hono()
    .get('/', async context => {
      const [page, tasks] = await Promise.all([
        reviews.orderBy('submittedAt', 'desc').limit(MAX_LISTED_COUNT).get(),
        failedTasks.get(),
      ]);
      const sections = [renderIntroduction(tasks.size), ...page.docs.map(renderReview)];
      return context.html(renderConsolePage('Applications', sections));
    })
    .post('/retries', async context => {
      const services = createDevServices();
      await Promise.all((await failedTasks.get()).docs.map(({ id }) => runTask(services, id)));
      return context.redirect(REVIEWS_PATH);
    })
    .post('/:applicationId/decision', async context => {
      const { decision = '', reviewerNote = '' } = await context.req.parseBody();
      const applicationId = context.req.param('applicationId');
      await reviews.doc(applicationId).update({ decision, reviewerNote, message: '' });
      return context.redirect(`${REVIEWS_PATH}#${applicationId}`);
    })
    .post('/:applicationId/links', async context => {
      const applicationId = context.req.param('applicationId');
      await reviews.doc(applicationId).update({ renewLinks: true });
      return context.redirect(`${REVIEWS_PATH}#${applicationId}`);
    });
}
