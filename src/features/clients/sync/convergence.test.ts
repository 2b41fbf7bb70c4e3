import fc from 'fast-check';
import { createSimulation, flushPromises } from '../../../../tests/support/syncSimulation';

const PARAMETERS = { seed: 20_260_115, numRuns: 100 };

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  action: fc.constantFrom(
    ...['editNotes', 'editNotes', 'editName', 'addFormula', 'editFormula', 'deleteFormula'],
    ...['toggleConnection', 'toggleResponseLoss', 'restart'],
  ),
  /** How far background work gets before the next step, so that a restart can interrupt it. */
  microtaskCount: fc.nat(120),
});
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 5, maxLength: 40, size: 'max' });

/** Runs `steps`, reconnects both phones, and returns each typed text with the text it started from. */
async function runSteps(steps) {
  const { server, phones, clientId } = await createSimulation();
  const typedTexts: { text: string; field: string; baseText?: string }[] = [];

  for (const [index, { phoneIndex, action, microtaskCount }] of steps.entries()) {
    const phone = phones[phoneIndex];
    const { client, formulas } = phone.state.profiles.get(clientId);
    const text = `text ${index}`;
    const editField = (entry, field) => {
      typedTexts.push({ text, field, baseText: entry[field] });
      return phone.editor.updateEntry(entry, { [field]: text });
    };
    const actions = {
      editNotes: () => editField(client, 'notes'),
      editName: () => editField(client, 'name'),
      addFormula: () => {
        typedTexts.push({ text, field: 'text' });
        return phone.editor.createRecord(client, 'formula', { text });
      },
      editFormula: () => formulas[0] && editField(formulas[0], 'text'),
      deleteFormula: () => formulas[0] && phone.editor.deleteEntry(formulas[0]),
      toggleConnection: () => phone.setOnline(!phone.isOnline),
      toggleResponseLoss: () => (phone.isLosingResponses = !phone.isLosingResponses),
      restart: () => phone.restart(),
    };
    await actions[action]();
    for (let count = 0; count < microtaskCount; count++) await Promise.resolve();
  }

  for (const phone of phones) {
    phone.isLosingResponses = false;
    phone.setOnline(true);
  }
  await flushPromises();
  phones.forEach(phone => phone.kill());
  const profiles = phones.map(phone => phone.state.profiles.get(clientId));
  return { server, phones, profiles, typedTexts };
}

function assertProperty(check: (result: Awaited<ReturnType<typeof runSteps>>) => void) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => check(await runSteps(steps))),
    PARAMETERS,
  );
}

test('two phones converge on the state of the server', () =>
  assertProperty(({ server, profiles }) => {
    expect(profiles[0]).toEqual(profiles[1]);
    expect(profiles[0].client).toEqual(server.getEntry(profiles[0].client.id));
    expect(profiles[0].pendingEntryIds).toEqual([]);
  }));

test('each typed text is either written once or kept in a rejection', () =>
  assertProperty(({ server, phones, typedTexts }) => {
    const outcomes = [...server.history, ...phones.flatMap(phone => phone.state.rejections)];
    const texts = outcomes.flatMap(({ edit }) => Object.values(edit.values));
    for (const { text } of typedTexts) {
      expect(texts.filter(candidate => candidate === text)).toHaveLength(1);
    }
  }));

test('text overwritten by an edit that did not start from it is restorable', async () => {
  let overwriteCount = 0;
  await assertProperty(({ server, profiles, typedTexts }) => {
    for (const { text, field, baseText } of typedTexts) {
      const write = server.history.find(({ edit }) => edit.values[field] === text);
      const previousText = write?.previousEntry?.[field];
      if (previousText === undefined || previousText === baseText) continue;
      overwriteCount += 1;
      expect(profiles[0].conflicts).toContainEqual(
        expect.objectContaining({
          targetId: write.edit.entryId,
          overwrittenValues: { [field]: previousText },
        }),
      );
    }
  });
  expect(overwriteCount).toBeGreaterThan(0);
});
