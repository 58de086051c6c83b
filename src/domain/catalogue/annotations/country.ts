/** The ISO 3166-1 code of a present-day country in which a photograph was taken. */
// prettier-ignore
export type CountryCode =
  | 'AF' | 'AO' | 'AT' | 'AZ' | 'BG' | 'CD' | 'CH' | 'CZ' | 'DE' | 'DK' | 'EE' | 'EG'
  | 'ER' | 'ES' | 'FI' | 'FR' | 'GE' | 'IL' | 'IN' | 'IQ' | 'IR' | 'LB' | 'LT' | 'LV'
  | 'MA' | 'PK' | 'PL' | 'PT' | 'RU' | 'SE' | 'ST' | 'SY' | 'TR' | 'US' | 'ZA';
