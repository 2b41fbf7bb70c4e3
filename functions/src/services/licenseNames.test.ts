import { isSameBusinessName, isSamePersonName } from './licenseNames';

describe('isSamePersonName', () => {
  it.each([
    ['  demo   stylist ', 'DEMO STYLIST'],
    ['Demo Stylist', 'STYLIST, DEMO'],
    ['Stylist, Demo', 'DEMO STYLIST'],
    ['Démo Stylíst', 'STYLIST, DEMO'],
    ['Demo Stylist', 'STYLIST, DEMO MIDDLE'],
    ['Demo M. Stylist', 'DEMO STYLIST'],
    ['Demo O’Stylist', 'OSTYLIST, DEMO'],
    ["Demo O'Stylist", 'O STYLIST, DEMO'],
    ['Demo Hair-Stylist', 'HAIR STYLIST, DEMO'],
    ['Demo de la Stylist', 'DELASTYLIST, DEMO M'],
    ['Demo Stylist, Jr.', 'STYLIST JR, DEMO'],
  ])('accepts "%s" for "%s"', (typedName, registeredName) => {
    expect(isSamePersonName(typedName, registeredName)).toBe(true);
  });

  it.each([
    ['Stylist', 'STYLIST, DEMO'],
    ['Demo', 'STYLIST, DEMO'],
    ['Stylist', 'STYLIST'],
    ['Stylist Jr', 'STYLIST JR, DEMO'],
    ['Stylist Stylist', 'STYLIST, DEMO'],
    ['de la Stylist', 'DE LA STYLIST, DEMO'],
    ['Demo Middle', 'STYLIST, DEMO MIDDLE'],
    ['Other Stylist', 'STYLIST, DEMO'],
    ['Demo Owner', 'STYLIST, DEMO'],
    ['D. Stylist', 'STYLIST, DEMO'],
    ['', ''],
  ])('rejects "%s" for "%s"', (typedName, registeredName) => {
    expect(isSamePersonName(typedName, registeredName)).toBe(false);
  });
});

describe('isSameBusinessName', () => {
  it.each([
    ['Demo Salon', 'DEMO SALON, L.L.C.'],
    ['The Demo Salon & Spa', 'DEMO SALON AND SPA INC'],
    ['Demo’s Salón', "DEMO'S SALON"],
  ])('accepts "%s" for "%s"', (typedName, registeredName) => {
    expect(isSameBusinessName(typedName, registeredName)).toBe(true);
  });

  it.each([
    ['Salon', 'DEMO SALON LLC'],
    ['LLC', ''],
  ])('rejects "%s" for "%s"', (typedName, registeredName) => {
    expect(isSameBusinessName(typedName, registeredName)).toBe(false);
  });
});
