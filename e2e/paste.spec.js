import {getButton} from './support/catalogSteps';
import {openCustomer} from './support/customerSteps';
import {expect, test} from './support/fixtures';

// Twenty requests. Only "wine" fits two items.
const MESSAGE = `[10/01/2027, 09:12] Sônia: Good morning, Ana!
[10/01/2027, 09:13] Sônia: 10 honey
cultured butter x6
2,5 kg canastra
PA-101 - 20

- 3 cases of spaghetti
- 4 long grain rice 5kg
• 2 carioca beans
• granola 800g x5
1. 8 roasted peanuts
2. 2 sea salt
3. 6 wine
3 dark chocolte
two boxes of lollipops
4 sandwich bread
2 croissants
5 kg avocados
limes: 3
1 sack of onions
2 acai sorbet
6 pizzas please
Thanks!`;

test('a pasted 20-line message is submitted offline in 4 taps plus 1 per uncertain line', async ({
  app,
  page,
  company,
  erp,
}) => {
  await app.signIn(company.users.ana);
  await openCustomer(app, 'Mercado Boa Vista');
  await app.setAirplaneMode(true);
  await app.setClipboardText(MESSAGE);
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });

  await getButton(app, 'Start order').click();
  await getButton(app, 'Paste an order').click();
  await expect(page.getByText('1 line to check')).toBeVisible();
  await page.getByRole('button', {name: 'Merlot red wine'}).click();
  await getButton(app, 'Add 20 items').click();
  await getButton(app, 'Submit').click();

  await expect(
    page.getByText('Saved on this phone. It goes out on reconnect.'),
  ).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBe(5);

  await app.setAirplaneMode(false);
  await expect.poll(() => erp.listOrders()).toHaveLength(1);
  const [{lines}] = await erp.listOrders();
  expect(
    Object.fromEntries(lines.map(line => [line.itemCode, line.quantity])),
  ).toEqual({
    'PA-220': '10',
    'DA-011': '6',
    'DA-104': '2.5',
    'PA-101': '20',
    'PA-130': '3',
    'PA-110': '4',
    'PA-112': '2',
    'PA-174': '5',
    'PA-152': '8',
    'PA-141': '2',
    'DR-462': '6',
    'SW-031': '3',
    'SW-052': '2',
    'BK-501': '4',
    'BK-515': '2',
    'PR-601': '5',
    'PR-607': '3',
    'PR-625': '1',
    'FR-730': '2',
    'FR-741': '6',
  });
});
