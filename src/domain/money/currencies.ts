export type Currency = {
  code: string;
  name: string;
  /** Unambiguous in every region. */
  symbol: string;
  /** Replaces `symbol` where this is the device's own currency. */
  localSymbol?: string;
};

/** The currencies that a policy can use. Each has two decimals. */
export const CURRENCIES: readonly Currency[] = [
  { code: 'USD', name: 'US dollar', symbol: 'US$', localSymbol: '$' },
  { code: 'GBP', name: 'British pound', symbol: '£' },
  { code: 'EUR', name: 'Euro', symbol: '€' },
  { code: 'CAD', name: 'Canadian dollar', symbol: 'CA$', localSymbol: '$' },
  { code: 'AUD', name: 'Australian dollar', symbol: 'A$', localSymbol: '$' },
  { code: 'NZD', name: 'New Zealand dollar', symbol: 'NZ$', localSymbol: '$' },
  { code: 'SEK', name: 'Swedish krona', symbol: 'SEK', localSymbol: 'kr' },
  { code: 'NOK', name: 'Norwegian krone', symbol: 'NOK', localSymbol: 'kr' },
  { code: 'DKK', name: 'Danish krone', symbol: 'DKK', localSymbol: 'kr' },
  { code: 'CHF', name: 'Swiss franc', symbol: 'CHF' },
  { code: 'AED', name: 'UAE dirham', symbol: 'AED' },
  { code: 'BRL', name: 'Brazilian real', symbol: 'R$' },
  { code: 'CNY', name: 'Chinese yuan', symbol: 'CN¥', localSymbol: '¥' },
  { code: 'CZK', name: 'Czech koruna', symbol: 'Kč' },
  { code: 'HKD', name: 'Hong Kong dollar', symbol: 'HK$' },
  { code: 'ILS', name: 'Israeli shekel', symbol: '₪' },
  { code: 'INR', name: 'Indian rupee', symbol: '₹' },
  { code: 'MXN', name: 'Mexican peso', symbol: 'MX$', localSymbol: '$' },
  { code: 'PLN', name: 'Polish złoty', symbol: 'zł' },
  { code: 'SGD', name: 'Singapore dollar', symbol: 'S$', localSymbol: '$' },
  { code: 'ZAR', name: 'South African rand', symbol: 'ZAR', localSymbol: 'R' },
];

export function getCurrencySymbol(currencyCode: string, deviceCurrencyCode: string): string {
  const currency = CURRENCIES.find(({ code }) => code === currencyCode);
  if (currency === undefined) return currencyCode;
  return (
    (currencyCode === deviceCurrencyCode ? currency.localSymbol : undefined) ?? currency.symbol
  );
}
