import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp } from '@test/support/renderApp';

async function enterLoan() {
  const services = await renderApp('/calculators/loan');
  await fillField('Loan amount', '200,000');
  await fillField('Interest rate', '6');
  await fillField('Term', '360');
  return services;
}

describe('Loan calculator', () => {
  test('200,000 at 6% for 360 months has a payment of 1,199.10', async () => {
    await enterLoan();

    expect(screen.getByRole('heading', { name: 'Monthly payment, $1,199.10' })).toBeOnTheScreen();
  });

  test('its schedule ends at 0.00 in row 360, with a payment of 1,200.14', async () => {
    const { fileSharer } = await enterLoan();

    await pressControl('Payment schedule');
    await pressControl('Share as CSV');

    const rows = fileSharer.shareFile.mock.calls[0][0].contents.split('\r\n').slice(1);
    expect(rows).toHaveLength(360);
    expect(rows[359]).toBe('360,2057-03,1200.14,1194.17,5.97,0.00');
  });
});
