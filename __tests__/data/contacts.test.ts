import { CONTACTS } from '../../src/data/contacts';

describe('contacts', () => {
  it('lists 112 and 1441 as the main numbers', () => {
    expect([CONTACTS.emergency[0].phone, CONTACTS.rescue[0].phone]).toEqual(['112', '1441']);
  });

  it('lists only the confirmed chamber as a chamber', () => {
    expect(CONTACTS.chamber.map(({ label }) => label.en)).toEqual(['Famagusta General Hospital']);
  });

  it.each(Object.values(CONTACTS).flat())('has a short code or an E.164 number for $id', ({ phone }) => {
    expect(phone).toMatch(/^(\d{3,4}|\+\d{11,12})$/);
  });
});
