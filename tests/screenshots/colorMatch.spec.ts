import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { addFault, createProUser, createUser, firestore } from '../support/backend';
import { expectText, openApp, openTab, press, test } from '../support/browser';
import { capture } from '../support/capture';
import { createDarkPhoto, createHairPhoto, createMatch, setQuota } from '../support/shadeMatches';
import { scrollBy } from './scrollBy';

async function openColorMatch(page: Page, user: { id: string }) {
  await openApp(page, user);
  await openTab(page, 'Color Match');
}

async function chooseFromLibrary(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Choose from library');
  await (await fileChooser).setFiles({ name: 'hair.jpg', mimeType: 'image/jpeg', buffer });
}

async function submitPhoto(page: Page, buttonName: string, photo: Buffer) {
  await press(page, buttonName);
  await press(page, 'Agree and continue');
  await chooseFromLibrary(page, photo);
}

test('color match as a guest', async ({ page }) => {
  await openApp(page);
  await press(page, 'Browse as guest');
  await openTab(page, 'Color Match');
  await capture(page, 'match-guest');
});

test('from a photo to a confirmed shade', async ({ page }) => {
  const user = await createProUser();
  await openColorMatch(page, user);
  await expectText(page, '10 of 10 analyses left');
  await capture(page, 'match-start');

  await press(page, 'Match a photo');
  await capture(page, 'match-consent');
  await press(page, 'Agree and continue');
  await expectText(page, 'Take a photo');
  await capture(page, 'match-source');

  await page.evaluate(() => localStorage.setItem('preview:isCameraDenied', 'true'));
  await press(page, 'Take a photo');
  await expectText(page, /Camera access is off/);
  await capture(page, 'match-camera-denied');

  const match = ['PUT http', `users/${user.id}`];
  await addFault({ service: 'storage', mode: 'slow', delayMs: 5000, remainingCount: 1, match });
  await chooseFromLibrary(page, await createHairPhoto());
  await expectText(page, 'Reading the color');
  await capture(page, 'match-analyzing');

  await expectText(page, '9 left');
  await page.waitForSelector('img[src*="/matches/"]', { state: 'attached' });
  await capture(page, 'match-results');

  await press(page, 'Change shade');
  await capture(page, 'match-change-shade');
  await page.getByLabel('Search by name or code').fill('Caramel Drift');
  await press(page, /^Caramel Drift/);
  await press(page, 'Confirm shade');
  await expectText(page, 'Choose a method');
  await press(page, 'Back');
  await capture(page, 'match-confirmed');

  await press(page, 'Delete this match');
  await capture(page, 'match-delete');
});

test('photos without a match', async ({ page, context }) => {
  const user = await createUser();
  await openColorMatch(page, user);
  await submitPhoto(page, 'Match a photo', await createDarkPhoto());
  await expectText(page, 'No confident match');
  await capture(page, 'match-none');

  const narrowPhoto = await sharp(await createHairPhoto())
    .resize(40, 300)
    .toBuffer();
  await submitPhoto(page, 'Use another photo', narrowPhoto);
  await expectText(page, /too small or narrow/);
  await capture(page, 'match-photo-refused');

  const removeFault = await addFault({ service: 'storage', mode: 'error', match: [user.id] });
  await submitPhoto(page, 'Use another photo', await createHairPhoto('copper-flame'));
  await expectText(page, /couldn’t transfer/);
  await capture(page, 'match-failed');
  await removeFault();

  await context.setOffline(true);
  await expectText(page, 'You’re offline');
  await capture(page, 'match-failed-offline');
});

test('past matches', async ({ page, context }) => {
  const user = await createUser();
  const discontinuedMatch = await createMatch(user, 'sapphire');
  const suggestions = [{ shadeCode: 'DISCONTINUED', confidence: 0.8 }];
  await firestore.doc(`shadeMatches/${discontinuedMatch.id}`).update({ suggestions });
  await createMatch(user, 'soft-black');
  const { id, suggestions: lastSuggestions } = await createMatch(user, 'copper-flame');
  const confirmedShadeCode = lastSuggestions[0].shadeCode;
  await firestore.doc(`shadeMatches/${id}`).update({ confirmedShadeCode });
  await openColorMatch(page, user);
  await expectText(page, '7 of 10 analyses left');
  await expectText(page, 'Not confirmed yet');
  await scrollBy(page, 2000);
  await expect(page.locator('img[src*="/matches/"]')).toHaveCount(3);
  await capture(page, 'match-history');

  await press(page, /^Color match/);
  await capture(page, 'match-discontinued');
  await press(page, 'Back');

  await press(page, /^(Soft Black|Onyx)/);
  await capture(page, 'match-results-dark');
  await press(page, 'Save to client');
  await capture(page, 'match-save-locked');
  await press(page, 'Not now');
  await press(page, 'Back');

  await setQuota(user, { used: 10 });
  await scrollBy(page, -2000);
  await expectText(page, 'You’ve used all 10 analyses');
  await capture(page, 'match-exhausted');

  await context.setOffline(true);
  await expectText(page, 'You’re offline');
  await capture(page, 'match-offline');
});
