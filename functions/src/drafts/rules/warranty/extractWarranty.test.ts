import { parseWithRules } from '../../../../../tests/support/draftFixtures';

describe('the product and store', () => {
  it.each([
    ['Bought a TV yesterday, 2-year warranty', 'TV', undefined],
    ['bought a 3/4 inch pump yesterday, 2 year warranty', '3/4 inch pump', undefined],
    ['bought a New Balance 574 today', 'New Balance 574', undefined],
    ['Bosch drill from B&Q last saturday 3yr guarantee £89.99', 'Bosch drill', 'B&Q'],
    ['my wife bought a hair dryer in Boots. receipt is in the drawer', 'Hair dryer', 'Boots'],
    ['Shop.co.uk order confirmation: Kindle 16GB, 1 year warranty', 'Kindle 16GB', 'Shop.co.uk'],
    ['juče kupljen usisivač u Gigatronu, garancija 2 godine', 'Usisivač', 'Gigatron'],
    ['Купио сам у Техноманији веш машину', 'Веш машина', 'Техноманија'],
    ['usisivač kupljen u Mi Store', 'Usisivač', 'Mi Store'],
    ['kupila sam mašinu za kafu za 45000 din', 'Mašina za kafu', undefined],
    ['frižider Gorenje 5.3.2026. garancija 5 godina', 'Frižider Gorenje', undefined],
    ['laptop Gigatron garancija 2 godine', 'Laptop', 'Gigatron'],
    ['mattress john lewis 10 year guarantee', 'Mattress', 'John lewis'],
    ['bought a Bosch drill Toolbox', 'Bosch drill', 'Toolbox'],
    ['laptop Lenovo garancija 2 godine', 'Laptop Lenovo', undefined],
    ['washing machine Bosch 2 year warranty', 'Washing machine Bosch', undefined],
    ['amazon echo 1 year warranty', 'Amazon echo', undefined],
    ['gume Michelin 205/55 R16 kupljene 2.11.2026', 'Gume Michelin 205/55 R16', undefined],
  ])('of "%s" are %s and %s', async (text, product, store) => {
    const { fields } = await parseWithRules(text);

    expect([fields.product, fields.store]).toEqual([product, store]);
  });
});

describe('the purchase date', () => {
  it.each([
    ['bought a 3/4 inch pump yesterday, 2 year warranty', '2027-03-09'],
    ['new boiler installed 12 Jan 26, 10 year guarantee', '2026-01-12'],
    ['iPhone 15 Jan 12 one year warranty', '2027-01-12'],
    ['sofa delivered 20 feb, ordered on 1st feb, 15 year guarantee', '2027-02-01'],
    ['tv 2/28/27 2 yr warrenty', '2027-02-28'],
    ['kupio nov frižider 5.1.2027. garancija 5 godina', '2027-01-05'],
    ['kupili smo klimu 5. februara prošle godine', '2026-02-05'],
    ['tv kupljen u nedelju garancija 2 godine', '2027-03-07'],
    ['tv kupljen prošle nedelje', undefined],
    ['tv bought monday or tuesday', undefined],
    ['tv bought over a year ago', undefined],
    ['AirPods bought 03/04/2026 1 year warranty', undefined],
    ['laptop garancija 2 godine istekla 10.1.2026.', undefined],
    ['bought a kettle last week', undefined],
    ['laptop hp 15.6 garancija 2 godine', undefined],
    ['televizor kupljen u decembru', undefined],
  ])('of "%s" is %s', async (text, expected) => {
    expect((await parseWithRules(text)).fields.purchaseDate).toBe(expected);
  });
});

describe('the length', () => {
  it.each([
    ['drill 90-day warranty', 90, 'days'],
    ['repair with a 6 week guarantee', 42, 'days'],
    ['fridge, 5 years on compressor, 2 year warranty', 2, 'years'],
    ['laptop 1 year warranty extended to 3 years', 3, 'years'],
    ['TV bought 10 Jan 2026, warranty until 25 June 2027', 531, 'days'],
    ['bojler kupljen 5.5.2026, garancija do 5.5.2029.', 3, 'years'],
    ['slušalice, garancija godinu i po', 18, 'months'],
    ['mikser garancija godinu ipo', 18, 'months'],
    ['TV garancija 2 godine plus jos 3 godine', 5, 'years'],
    ['iPhone 15 godinu dana garancije', 1, 'years'],
    ['veš mašina 2+3 godine garancije', 5, 'years'],
    ['popravka garancija nedelju dana', 7, 'days'],
    ['frižider 10 god na kompresor garancija 2 god na ostalo', 2, 'years'],
    ['dvogodišnja garancija na mikser', 2, 'years'],
  ])('of "%s" is %i %s', async (text, lengthValue, lengthUnit) => {
    expect((await parseWithRules(text)).fields).toMatchObject({ lengthValue, lengthUnit });
  });

  it.each([
    'bought a kettle',
    'bought a kettle 2 years ago',
    'lifetime warranty on my pan',
    'laptop ima garanciju još 6 meseci',
    'bojler ima jos 6 meseci garancije',
    'TV has 6 months warranty left',
    'telefon kupljen juče, ugovor na 24 meseca',
    'tv kupljen u nedelju',
    'tv kupljen prošli mesec',
    'tv kupljen pre više od godinu dana',
    'tv garancija 2 ili 3 godine',
    'washer motor 10 years warranty 2 years',
  ])('of "%s" is missing', async text => {
    expect((await parseWithRules(text)).missing).toContain('lengthValue');
  });
});
