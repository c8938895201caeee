import { parseWithRules } from '../../../../../tests/support/draftFixtures';

describe('the due date', () => {
  it.each([
    ['may need to call the vet on may 5', '2027-05-05'],
    ['sat nav update next friday', '2027-03-12'],
    ['dentist on Wednesday', '2027-03-17'],
    ['cancel gym a week from Friday', '2027-03-19'],
    ["Dad's 60th on June 12", '2027-06-12'],
    ['submit report by end of month', '2027-03-31'],
    ['30 min run tommorrow', '2027-03-11'],
    ['call bank 3 days before apr 20', '2027-04-17'],
    ['za dve nedelje u petak frizer', '2027-03-26'],
    ['call the plumber not today but tomorrow', '2027-03-11'],
    ['call mum friday or text her', '2027-03-12'],
    ['dentist tomorrow at 3pm no wait 4pm', '2027-03-11'],
    ['idem na more na 10 dana 5. jula', '2027-07-05'],
    ['return the shoes I bought yesterday by mar 30', '2027-03-30'],
    ['u nedelju ručak kod babe', '2027-03-14'],
    ['za nedelju dana kontrola', '2027-03-17'],
    ['kupiti knjige za 5. razred sutra', '2027-03-11'],
    ['platiti vrtić do 20.', '2027-03-20'],
    ['ispit 5. 4. 2027. godine', '2027-04-05'],
    ['podseti me 3 dana pre 20. marta da kupim poklon', '2027-03-17'],
    ['danas zamenio filter, sledeći put za 3 meseca', '2027-06-10'],
  ])('of "%s" is %s, with no time', async (text, dueDate) => {
    const { fields } = await parseWithRules(text);

    expect(fields).toEqual({ name: expect.any(String), kind: 'oneTime', dueDate });
  });

  it.each([
    'dentist on 3/4',
    'dentist yesterday',
    'zvati banku tokom nedelje',
    'dentist next week at 5pm',
    'buy 1/2 inch pipe',
    '30 minute workout',
    'update to ios 18.2',
    'sledeće nedelje zvati majstora',
    'za par dana zvati majstora',
    'zubar 31.4.2027.',
    'dentist tuesday or wednesday',
    'dentist friday, actually monday',
    'call the bank after friday at 5pm',
    'zvati banku za dan dva',
  ])('of "%s" is missing', async text => {
    expect((await parseWithRules(text)).missing).toEqual(['dueDate']);
  });
});

describe('the due time', () => {
  it('of an undetermined day can be an hour that has passed today', async () => {
    const { fields } = await parseWithRules('dentist Tuesday or Wednesday at 10');

    expect(fields.dueTime).toBe('10:00');
  });

  it.each([
    ['Check the oven in 15 minutes', '2027-03-10', '14:45'],
    ['laundry in 45m', '2027-03-10', '15:15'],
    ['frizer danas u 5:30', '2027-03-10', '17:30'],
    ['oven off in 1h30', '2027-03-10', '16:00'],
    ['call mum at quarter to six', '2027-03-10', '17:45'],
    ['dinner tonight at 8', '2027-03-10', '20:00'],
    ['sale starts tonight at midnight', '2027-03-11', '00:00'],
    ['wake me up at 6', '2027-03-11', '06:00'],
    ['table for 4 at 7:30pm saturday', '2027-03-13', '19:30'],
    ['meeting on the 3rd floor tomorrow at 10', '2027-03-11', '10:00'],
    ['parcel arrives tomorrow between 10:15 and 11:15', '2027-03-11', '10:15'],
    ['plumber tomorrow 10-2pm', '2027-03-11', '10:00'],
    ['party friday from 7 to 10pm', '2027-03-12', '19:00'],
    ['za sat i po izvaditi veš', '2027-03-10', '16:00'],
    ['odneti sat na popravku u pet', '2027-03-10', '17:00'],
    ['sastanak u pet u 10', '2027-03-12', '10:00'],
    ['sutra u petnaest do osam autobus', '2027-03-11', '07:45'],
    ['zubar 17.3 u 10.05', '2027-03-17', '10:05'],
    ['sastanak pomeren sa utorka na četvrtak u 11h', '2027-03-11', '11:00'],
    ['šišanje zakazano za 17h', '2027-03-10', '17:00'],
  ])('of "%s" is %s %s', async (text, dueDate, dueTime) => {
    expect((await parseWithRules(text)).fields).toMatchObject({ dueDate, dueTime });
  });

  it("counts from the device's clock, not the server's", async () => {
    const { fields } = await parseWithRules('tea in 20 minutes', {
      deviceDate: '2027-12-31T23:50:00-10:00',
    });

    expect(fields).toMatchObject({ dueDate: '2028-01-01', dueTime: '00:10' });
  });
});
