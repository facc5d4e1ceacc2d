import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Papa from 'papaparse';

const TOLERANCES = {
  presentValue: 0.01,
  payment: 0.01,
  futureValue: 0.01,
  periodCount: 1e-4,
  ratePerPeriod: 1e-8,
};

function readCases(fileName) {
  const text = readFileSync(`test/fixtures/calculators/${fileName}`, 'utf8');
  return Papa.parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true }).data;
}

function runCalculate(subcommand, cases) {
  const directory = mkdtempSync(path.join(tmpdir(), 'calculate-'));
  const filePath = path.join(directory, 'cases.json');
  writeFileSync(filePath, JSON.stringify(cases));
  const commandArguments = ['--import', 'tsx', 'scripts/calculate.ts', subcommand, filePath];
  const result = spawnSync(process.execPath, commandArguments, { encoding: 'utf8' });
  rmSync(directory, { recursive: true });
  return result;
}

test('matches every reference loan to the cent', () => {
  const cases = readCases('loan-cases.csv');
  const inputs = cases.map(({ amount, annualRatePercent, termMonths }) => ({
    solveFor: 'payment',
    amount,
    annualRatePercent,
    termMonths,
  }));

  expect(JSON.parse(runCalculate('loan', inputs).stdout)).toEqual(cases);
});

test('matches every reference time-value case', () => {
  const cases = readCases('time-value-cases.csv');
  const inputs = cases.map((row) => ({ ...row, [row.solveFor]: undefined }));

  const results = JSON.parse(runCalculate('time-value', inputs).stdout);

  const matchingCases = cases.filter(
    (row, index) =>
      Math.abs(results[index][row.solveFor] - row[row.solveFor]) <= TOLERANCES[row.solveFor],
  );
  expect(matchingCases).toEqual(cases);
});

test('solves a loan for the field that solveFor names', () => {
  const { stdout } = runCalculate('loan', [
    { solveFor: 'amount', annualRatePercent: 6, termMonths: 360, payment: 1199.1 },
    { solveFor: 'termMonths', amount: 200_000, annualRatePercent: 6, payment: 1199.1 },
    { solveFor: 'annualRatePercent', amount: 200_000, termMonths: 360, payment: 1199.1 },
  ]);

  expect(JSON.parse(stdout)).toMatchObject([
    { amount: 199_999.82 },
    { termMonths: 360 },
    { annualRatePercent: expect.closeTo(6, 4) },
  ]);
});

test('calculates a tax case', () => {
  const { stdout } = runCalculate('tax', [
    {
      filingStatus: 'single',
      age: 50,
      ordinaryIncome: 10_000,
      socialSecurityIncome: 0,
      capitalGains: 0,
    },
  ]);

  expect(JSON.parse(stdout)).toMatchObject([{ adjustedGrossIncome: 10_000, totalTax: 0 }]);
});

test('names an invalid field and exits with 1', () => {
  const result = runCalculate('loan', [{ amount: 1_000, annualRatePercent: 6, termMonths: 481 }]);

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('[0].termMonths') });
});

test('explains a case without a solution and exits with 1', () => {
  const result = runCalculate('loan', [
    { solveFor: 'termMonths', amount: 200_000, annualRatePercent: 6, payment: 900 },
  ]);

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('$1,000.00 monthly interest'),
  });
});
