import type { PushMessage } from '../../contracts/push';
import type { PushGateway } from '../../src/core/services/PushGateway';
import { FakePushGateway } from '../fakes/push/FakePushGateway';

const BANNER_DURATION_MS = 8000;

const BANNER_STYLE = `
  position: fixed; z-index: 10000; top: calc(env(safe-area-inset-top) + 8px); left: 8px; right: 8px;
  display: grid; gap: 2px; padding: 12px 16px; border: 0; border-radius: 20px; cursor: pointer;
  background: #f2f2f4; color: #111; box-shadow: 0 8px 28px #0005;
  font: 14px/19px Inter-Regular; text-align: left;
`;

function createBanner({ title, body }: PushMessage, onTap: () => void): HTMLElement {
  const heading = document.createElement('span');
  heading.style.fontFamily = 'Inter-SemiBold';
  heading.textContent = title;
  const banner = document.createElement('button');
  banner.style.cssText = BANNER_STYLE;
  banner.ariaLabel = `Push: ${title}. ${body}`;
  banner.append(heading, body);
  banner.addEventListener('click', onTap);
  return banner;
}

/** Draws the newest message as a tappable banner. Opening `/?push=denied` refuses permission. */
export function createPreviewPushGateway(pushUrl: string): PushGateway {
  const container = document.body.appendChild(document.createElement('div'));
  const gateway = new FakePushGateway(pushUrl, () => {
    const message = gateway.displayedMessages.at(-1);
    container.replaceChildren();
    if (message) {
      container.append(createBanner(message, () => gateway.tapMessage(message)));
      setTimeout(() => gateway.dismissMessage(message), BANNER_DURATION_MS);
    }
  });
  gateway.isPermissionGranted = new URLSearchParams(location.search).get('push') !== 'denied';
  return gateway;
}
