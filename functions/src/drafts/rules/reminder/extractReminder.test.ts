import { parseWithRules } from '../../../../../tests/support/draftFixtures';

describe('the interval', () => {
  it.each([
    ['change the water filter every 2 months', 60],
    ['backup laptop 1x a week', 7],
    ['semi-annual HVAC checkup', 180],
    ['clean oven every month and a half', 45],
    ['evry 2 weks clean the aquarium', 14],
    ['oil change every 6 months or 5000 miles', 180],
    ['oil change every 6 months or at 5000 miles', 180],
    ['change oil every 6 months or every 10000 km', 180],
    ['servis svakih 6 meseci ili svakih 10000 km', 180],
    ['water plants every 3 days except the cactus', 3],
    ['filter za vodu na svakih 30 dana', 30],
    ['svaki treci dan zaliti orhideju', 3],
    ['jednom u dve nedelje promeniti posteljinu', 14],
    ['svake nedelje usisati', 7],
    ['tri puta godišnje čišćenje kamenca', 120],
    ['mali servis na 10000 km ili godinu dana', 365],
    ['тромјесечно очитати бројило', 90],
  ])('of "%s" is %i days', async (text, intervalDays) => {
    expect((await parseWithRules(text)).fields).toMatchObject({ kind: 'repeating', intervalDays });
  });

  it.each([
    'gym every tues and thurs',
    'gym weekly mon wed fri',
    'payday 1st and 15th of every month',
    'clean gutters every spring and autumn',
    'zalivati cveće dva puta nedeljno',
    'na svaka 2-3 meseca oprati zavese',
    'antibiotik na 8 sati',
  ])('of "%s" is missing, since no whole number of days fits', async text => {
    expect((await parseWithRules(text)).missing).toEqual(['intervalDays']);
  });

  it.each([
    'filter every 4 weeks no wait 5 weeks',
    'filter every month or two',
    'zalivati leti na 3 dana zimi na 10 dana',
    'pills daily except sunday',
    'teretana svaki dan osim vikenda',
  ])('of "%s" is missing, since the text gives no single one', async text => {
    expect((await parseWithRules(text)).missing).toEqual(['intervalDays']);
  });

  it('comes with no April date from "paprike"', async () => {
    const { fields } = await parseWithRules('zalij paprike na svaka 3 dana');

    expect(fields).toEqual({ name: 'Zalij paprike', kind: 'repeating', intervalDays: 3 });
  });
});

describe('the calendar rule', () => {
  it.each([
    ['bins out every Tuesday', 1, 'weeks', '2027-03-16', 7],
    ['yoga on Wednesdays', 1, 'weeks', '2027-03-10', 7],
    ['recycling every 2 weeks on Monday', 2, 'weeks', '2027-03-15', 14],
    ['piano every Friday starting April 1', 1, 'weeks', '2027-04-02', 7],
    ['Rent on the 1st of every month', 1, 'months', '2027-04-01', 30],
    ['insurance every year on 5 March', 1, 'years', '2028-03-05', 365],
    ['kirija svakog 1. u mesecu', 1, 'months', '2027-04-01', 30],
    ['plati struju do 15. svakog meseca', 1, 'months', '2027-03-15', 30],
    ['svakog drugog petka reciklaža', 2, 'weeks', '2027-03-12', 14],
    ['registracija vozila 15. aprila svake godine', 1, 'years', '2027-04-15', 365],
    ['nedeljom pijaca', 1, 'weeks', '2027-03-14', 7],
    ['slava svakog 19. decembra', 1, 'years', '2027-12-19', 365],
  ])('of "%s" is every %i %s from %s', async (text, interval, unit, startDate, intervalDays) => {
    const { fields } = await parseWithRules(text);

    expect(fields).toMatchObject({ intervalDays, calendarRule: { interval, unit, startDate } });
  });

  it.each([
    'plata poslednjeg dana u mesecu',
    'pay rent monthly at the end of the month',
    'rent every month on the 31st',
  ])('of "%s" starts on the previous 31st in a 30-day month', async text => {
    const { fields } = await parseWithRules(text, {
      deviceDate: '2027-04-10T09:00:00+02:00',
    });

    expect(fields.calendarRule).toEqual({ interval: 1, unit: 'months', startDate: '2027-03-31' });
  });

  it.each([
    'pay rent every month',
    'book club first monday of every month',
    'svake prve subote u mesecu vašar',
  ])('of "%s" is absent', async text => {
    const { fields } = await parseWithRules(text);

    expect(fields).toEqual({ name: expect.any(String), kind: 'repeating', intervalDays: 30 });
  });
});

describe('the last completion', () => {
  it.each([
    ['descaled the kettle today, do it again every 6 weeks', '2027-03-10'],
    ['last oil change was 3 months ago, every 6 months', '2026-12-10'],
    ['lenses every 30 days, opened this pair on Feb 28', '2027-02-28'],
    ['vakcina za psa svake godine, poslednja bila 12. maja', '2026-05-12'],
    ['sociva svakih 14 dana, stavila sam ih u ponedeljak', '2027-03-08'],
    ['water the plants every 3 days starting Monday', undefined],
    ['servis klime jednom godišnje, rađen u junu', undefined],
  ])('of "%s" is %s', async (text, expected) => {
    expect((await parseWithRules(text)).fields.lastDoneAt).toBe(expected);
  });
});

describe('the name', () => {
  it.each([
    ['Could you please remind me to call Dan in an hour?', 'Call Dan'],
    ['I need to check my tyre pressure monthly', 'Check my tyre pressure'],
    ['put sun cream in the bag on sat', 'Put sun cream in the bag'],
    ['send thank you cards on sunday', 'Send thank you cards'],
    ['report lost card tomorrow', 'Report lost card'],
    ['change lenses every 30 days starting apr 1', 'Change lenses starting apr 1'],
    ['filter every 2 months starting next week', 'Filter starting next week'],
    ['vitamin A daily', 'Vitamin A'],
    ['iPad backup (photos) weekly', 'iPad backup (photos)'],
    ['godišnji odmor 15. jula', 'Godišnji odmor'],
    ['подсети ме да платим струју сутра', 'Да платим струју'],
    [
      'Poštovani, imate zakazan pregled kod dr Ilić 18.03. u 09:40h. Za otkazivanje pozovite nas.',
      'Pregled kod dr Ilić',
    ],
  ])('of "%s" is "%s"', async (text, expected) => {
    expect((await parseWithRules(text)).fields.name).toBe(expected);
  });
});
