import { parseDecimal } from './parseDecimal';

const OPTIONS = { decimalSign: '.', maximum: 10_000_000 };

test.each([
  ['18.50', '18.5'],
  ['18,50', '18.5'],
  [' $18.50 ', '18.5'],
  ['18,50 €', '18.5'],
  ['A$ 18.50/h', '18.5'],
  ['USD 18', '18'],
  ['×1.5', '1.5'],
  ['.5', '0.5'],
  ['20.', '20'],
  ['25.125', '25.125'],
  ['1,370.00', '1370'],
  ['1.370,00', '1370'],
  ['1 370,5', '1370.5'],
  ['1,23,456', '123456'],
  ['١٨٫٥', '18.5'],
])('"%s" is %s', (text, expected) => {
  expect(parseDecimal(text, OPTIONS)).toEqual({ isValid: true, value: expected });
});

test.each([
  ['', 'numberRequired'],
  ['abc', 'numberInvalid'],
  ['1.2.3', 'numberInvalid'],
  ['18 50', 'numberInvalid'],
  ['25%', 'numberInvalid'],
  ['1e3', 'numberInvalid'],
  ['-5', 'numberNegative'],
  ['1,200', 'numberAmbiguous'],
  ['1.123456', 'numberTooPrecise'],
  ['10000001', 'numberTooLarge'],
])('"%s" is rejected as %s', (text, code) => {
  expect(parseDecimal(text, OPTIONS)).toEqual({ isValid: false, code });
});
