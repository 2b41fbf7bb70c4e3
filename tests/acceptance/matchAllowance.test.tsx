import { createUser } from '../support/backend';
import { launchPhone } from '../support/phone';
import { createMatch, setQuota } from '../support/shadeMatches';

test('after the tenth match the button is disabled and shows the reset in local time', async () => {
  const user = await createUser();
  await setQuota(user, { used: 9 });
  await createMatch(user);
  const nextUtcMidnight = new Date(new Date().setUTCHours(24, 0, 0, 0));
  const localTime = nextUtcMidnight.toLocaleTimeString('en-US', { timeStyle: 'short' });
  const phone = await launchPhone(user);

  await phone.openTab('Color Match');

  const name = new RegExp(`^Resets (today|tomorrow) at ${localTime.replace(/\s/, ' ')}$`);
  expect(await phone.screen.findByRole('button', { name })).toBeDisabled();
  expect(phone.screen.getByText('You’ve used all 10 analyses')).toBeOnTheScreen();
});
