// Importing this file removes what Node provides and React Native on Hermes does not.
const ITERATOR_PROTOTYPE = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

const MISSING_PROPERTIES = [
  [
    global,
    [
      'Buffer',
      'crypto',
      'Iterator',
      'ReadableStream',
      'structuredClone',
      'TextDecoder',
      'WebAssembly',
    ],
  ],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [Uint8Array, ['fromBase64', 'fromHex']],
  [Uint8Array.prototype, ['toBase64', 'toHex']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
  [ITERATOR_PROTOTYPE, Object.getOwnPropertyNames(ITERATOR_PROTOTYPE)],
];

for (const [owner, propertyNames] of MISSING_PROPERTIES) {
  for (const propertyName of propertyNames) {
    delete owner[propertyName];
  }
}
