export const transfer = {
  title: 'Your data',
  export: {
    title: 'Export',
    format: 'Format',
    json: {
      title: 'JSON backup',
      description: 'Every item with its whole history',
      action: 'Export JSON',
    },
    csv: {
      title: 'CSV table',
      description: 'Opens in Excel or Google Sheets',
      action: 'Export CSV',
    },
    contents: 'In the file',
    reminders: 'Reminders',
    warranties: 'Warranties',
    history: 'History',
    photos: 'Receipt photos',
    included: 'Included',
    notIncluded: 'Not included',
    photoNote:
      'Photos aren’t included. To keep a copy of one, share that warranty’s proof of purchase.',
    progress: 'Preparing the file…',
    offline: 'You’re offline. The JSON backup needs a connection for the history; CSV works now.',
    failed: 'The file couldn’t be made. Check your connection and free space, then try again.',
    empty: {
      title: 'Nothing to export yet',
      message: 'Add a reminder or a warranty, and you can save it to a file here.',
    },
  },
  import: {
    title: 'Import',
    chooseFile: 'Choose a file',
    chooseAnother: 'Choose another file',
    introTitle: 'Bring your list with you',
    introMessage: 'You’ll see a preview first. Nothing is saved until you confirm.',
    formats: 'Files you can import',
    ownExport: { title: 'Navreme export', description: 'JSON backup or CSV table' },
    spreadsheet: {
      title: 'Your warranty spreadsheet',
      description: 'Saved as CSV UTF-8, with English or Serbian headers',
    },
    otherApps: { title: 'Warracker or Homebox', description: 'Their CSV export, as it is' },
    columns:
      'A spreadsheet needs the columns Product and Purchase date, and Warranty length or Expiry date. Files can be up to {{limit}} MB.',
    reading: 'Reading the file…',
    saving_one: 'Adding {{count, number}} item…',
    saving_other: 'Adding {{count, number}} items…',
    done_one: '{{count, number}} item added',
    done_other: '{{count, number}} items added',
    doneMessage: 'Importing the same file again won’t make duplicates.',
    doneWithRejected_one:
      '{{count, number}} row was left out. Correct the file and import it again: only what’s new will be added.',
    doneWithRejected_other:
      '{{count, number}} rows were left out. Correct the file and import it again: only what’s new will be added.',
    showList: 'Show my list',
    failedTitle: 'Couldn’t import this file',
  },
  preview: {
    title: 'Review import',
    notSaved: 'Nothing is saved yet',
    groups: 'Rows of the file',
    newRows: { title: 'To add', empty: 'This file has nothing new to add.' },
    existingRows: { title: 'Already there', empty: 'None of these are in your list yet.' },
    rejectedRows: { title: 'Rejected', empty: 'Every row was read.' },
    row: 'Row {{rowNumber}}',
    warranty: '{{duration}} from {{date}}',
    lifetime: 'Lifetime from {{date}}',
    history_one: 'done {{count, number}} time',
    history_other: 'done {{count, number}} times',
    dateQuestion: 'Which date is “{{value}}”?',
    amountQuestion: 'How much is “{{value}}”?',
    questionScope: 'The answer applies to the whole file.',
    lifetimeNote: 'A lifetime warranty is saved as {{years}} years.',
    currencyNote: 'A price without a currency is saved in {{currency}}.',
    unreadNote: 'Columns not imported: {{columns}}.',
    excess_one:
      'An account holds up to {{limit, number}} items, and this is {{count, number}} too many. Remove a row from the file or delete an item.',
    excess_other:
      'An account holds up to {{limit, number}} items, and this is {{count, number}} too many. Remove rows from the file or delete items.',
    confirm_one: 'Add {{count, number}} item',
    confirm_other: 'Add {{count, number}} items',
  },
  failures: {
    unreadable: 'The file couldn’t be opened. If it’s in cloud storage, download it first.',
    tooLarge: 'The file is larger than {{limit}} MB. Split it into smaller files.',
    tooManyRows: 'The file has more than {{limit, number}} rows. Split it into smaller files.',
    notUtf8:
      'The file isn’t UTF-8 text, so its letters could come out wrong. In Excel, choose Save As, then “CSV UTF-8”.',
    noRows: 'There are no items in the file.',
    noHeader:
      'No header row was found. Name the columns “Product” and “Purchase date”, and add “Warranty length” or “Expiry date”.',
    unbalancedQuote:
      'A quotation mark in row {{rowNumber}} is unclosed or misplaced. Correct it, or save the file again from your spreadsheet.',
    invalidJson: 'The JSON file is damaged or incomplete. Export it again.',
    unknownJson: 'This JSON file isn’t a Navreme export. From another app, export a CSV file.',
    newerVersion: 'A newer version of Navreme made this file. Update the app, then import it.',
  },
  problems: {
    extraCells:
      'The row has more cells than the header. Put quotes around any value with a comma or semicolon.',
    missingName: 'The name is missing.',
    missingPurchaseDate: 'The purchase date is missing.',
    missingLength: 'It has no warranty length and no expiry date. Fill in one of them.',
    missingUnit: '{{column}}: “{{value}}” has no unit. Add “days”, “months” or “years”.',
    missingSchedule: 'A reminder needs either an interval or a one-time date. Fill in just one.',
    invalidValue: '{{column}}: “{{value}}” isn’t allowed here. Correct it or clear the cell.',
    invalidField: 'The field “{{column}}” is missing or not valid. Export the file again.',
    invalidDate: '{{column}}: “{{value}}” isn’t a date. Write it like 2026-03-25.',
    invalidTime: '{{column}}: “{{value}}” must be a date and time, like 2026-03-25 17:00.',
    ambiguousDate:
      '{{column}}: “{{value}}” could start with the day or the month. Answer above, or write it like 2026-03-25.',
    futureDate: '{{column}}: “{{value}}” is in the future. Check the date.',
    invalidLength:
      '{{column}}: “{{value}}” must be from 1 day to 50 years, written like “24 months”.',
    conflictingLengths:
      '{{column}}: it’s unclear how “{{value}}” adds up with the other length. Keep just one.',
    invalidExpiry: '{{column}}: “{{value}}” must be after the purchase, by at most 50 years.',
    conflictingExpiry:
      '{{column}}: “{{value}}” doesn’t match the warranty length. Correct or clear one of them.',
    invalidPrice: '{{column}}: “{{value}}” isn’t a price. Write it like 1299.90.',
    ambiguousPrice:
      '{{column}}: “{{value}}” could have thousands or decimals. Answer above, or write it with two decimals.',
    invalidCurrency: '{{column}}: “{{value}}” isn’t a currency. Use a code like EUR or RSD.',
    conflictingCurrency: '{{column}}: “{{value}}” differs from the row’s currency. Keep just one.',
    roundedSerialNumber:
      '{{column}}: the spreadsheet shortened it to “{{value}}”. Format the column as text and enter it again.',
    tooLong: '{{column}}: “{{value}}” is over {{limit, number}} characters. Shorten it.',
  },
} as const;
