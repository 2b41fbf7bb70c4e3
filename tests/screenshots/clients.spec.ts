import type { Page } from '@playwright/test';
import { FieldValue } from 'firebase-admin/firestore';
import { createDevServices } from '../../dev/functions/createDevServices';
import { seedClients } from '../../dev/seed/seedClients';
import { createProUser, createUser, firestore } from '../support/backend';
import { expectText, openApp, openTab, press, test } from '../support/browser';
import { capture } from '../support/capture';
import {
  addSalonMember,
  createEntry,
  createShadeMatch,
  createTeammate,
  removeSalonMember,
} from '../support/clients';

const SEARCH_LABEL = 'Search clients';

async function createSeededSalon() {
  const owner = await createProUser({ displayName: 'Demo Owner' });
  const teammate = await createTeammate(owner);
  await seedClients({ firestore }, { owner, teammate });
  return { owner, teammate };
}

async function openClients(page: Page, user: { id: string }, expectedText = '10 clients') {
  await openApp(page, user);
  await openTab(page, 'Clients');
  await expectText(page, expectedText);
}

async function editNotes(page: Page, notes: string) {
  await press(page, /^Amara K/);
  await openTab(page, 'Notes');
  await press(page, 'Edit notes');
  await page.getByRole('textbox', { name: 'Notes' }).fill(notes);
  await press(page, 'Save notes');
  await expectText(page, 'Waiting to sync');
}

test('list and due soon', async ({ page }) => {
  await openClients(page, (await createSeededSalon()).owner);
  await capture(page, 'clients');
  await page.getByLabel(SEARCH_LABEL).fill('honey');
  await capture(page, 'clients-search');
  await page.getByLabel(SEARCH_LABEL).fill('xyz');
  await capture(page, 'clients-no-results');
  await press(page, 'Clear search');

  await press(page, /^Due soon/);
  await press(page, /^Amara K/, 'checkbox');
  await press(page, /^Chloé M/, 'checkbox');
  await capture(page, 'clients-due-soon');
});

test('client tabs and forms', async ({ page }) => {
  await openClients(page, (await createSeededSalon()).owner);
  await press(page, /^Amara K/);
  for (const tab of ['Contact', 'Notes', 'Shades', 'Formulas']) {
    await openTab(page, tab);
    await capture(page, `client-${tab.toLowerCase()}`);
  }
  await press(page, 'Edit formula');
  await capture(page, 'client-formula-form');
  await press(page, 'Close');

  await openTab(page, 'Visits');
  await capture(page, 'client-visits');
  await press(page, 'Add visit');
  await press(page, 'Move-up', 'radio');
  await press(page, 'Add hair');
  await press(page, /^Espresso/);
  await press(page, '22″', 'radio');
  await capture(page, 'client-hair-picker');
  await press(page, 'Add to visit');
  await capture(page, 'client-visit-form');
  await press(page, 'Close');
  await capture(page, 'client-discard');
});

test('first client', async ({ page }) => {
  await openClients(page, await createProUser(), 'Add your first client');
  await capture(page, 'clients-empty');
  await press(page, 'Add a client');
  await page.getByLabel('Email (optional)').fill('maya@');
  await press(page, 'Save client');
  await capture(page, 'client-form-errors');

  await page
    .getByRole('textbox', { name: 'Name', exact: true })
    .fill('Maria-Guadalupe Alexandrina de la C.');
  await page.getByLabel('Email (optional)').fill('');
  await press(page, 'Save client');
  await expectText(page, 'No visits yet');
  await capture(page, 'client-new');
});

test('likely duplicate', async ({ page }) => {
  await openClients(page, (await createSeededSalon()).owner);
  await press(page, 'Add client');
  await page.getByLabel('Phone (optional)').fill('512.555.0142');
  await press(page, 'Custom', 'radio');
  await capture(page, 'client-form-duplicate');
});

test('locked', async ({ page }) => {
  await openClients(page, await createUser(), 'Your client book');
  await capture(page, 'clients-locked');
});

test('offline edit and conflict', async ({ page, context }) => {
  const { owner } = await createSeededSalon();
  await openClients(page, owner);
  await context.setOffline(true);
  await editNotes(page, 'Moving to three rows next time.');
  await press(page, 'Back');
  await capture(page, 'clients-offline');

  await firestore
    .doc(`salons/${owner.salonId}/clients/demo-client-0`)
    .update({ notes: 'Allergic to latex gloves.', updatedAt: FieldValue.serverTimestamp() });
  await context.setOffline(false);
  await press(page, /^Amara K/);
  await expectText(page, 'Allergic to latex gloves.');
  await capture(page, 'client-conflict');
});

test('rejected edit', async ({ page, context }) => {
  const { teammate } = await createSeededSalon();
  await openClients(page, teammate);
  await context.setOffline(true);
  await editNotes(page, 'Moving to three rows next time.');
  await removeSalonMember(teammate);
  await context.setOffline(false);
  await expectText(page, 'This client isn’t here');
  await capture(page, 'client-missing');
  await press(page, 'Back');
  await expectText(page, 'Not saved');
  await capture(page, 'clients-rejected');
});

test('copy own clients', async ({ page }) => {
  const { owner } = await createSeededSalon();
  const stylist = await createProUser();
  await createEntry(stylist, 'client');
  await openClients(page, await addSalonMember(owner.salonId, stylist));
  await capture(page, 'clients-team');
  await press(page, 'Copy my own clients');
  await expectText(page, 'Bring your clients with you?');
  await capture(page, 'clients-copy');
  await press(page, 'Copy 1 client');
  await expectText(page, '11 clients');
});

test('save a match to a new client', async ({ page }) => {
  const { owner } = await createSeededSalon();
  await createShadeMatch(createDevServices().storage, owner);
  await openApp(page, owner);
  await openTab(page, 'Color Match');
  await press(page, /^Honey Melt/);
  await press(page, 'Save to client');
  await capture(page, 'client-choose');

  await press(page, 'New client');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Maya R.');
  await press(page, 'Save client');
  await page.waitForSelector('img[src*="/clients/"]', { state: 'attached' });
  await capture(page, 'client-saved-match');
});
