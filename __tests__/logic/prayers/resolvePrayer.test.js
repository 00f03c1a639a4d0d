import {groupInsertRows} from '../../../logic/prayers/groupInsertRows';
import {resolvePrayer} from '../../../logic/prayers/resolvePrayer';
import {compileSamplePrayer} from '../../../test/compileSamplePrayer';

const SENTENCE = [
  {id: 'opening', text: 'אָז'},
  {id: 'insert', when: ['shabbat'], continues: true, text: 'רְצֵה'},
  {id: 'ending', continues: true, text: 'אָמֵן'},
];
const ALTERNATIVES = [
  {id: 'weekday', unless: ['shabbat'], text: 'חוֹל'},
  {id: 'shabbat', when: ['shabbat'], text: 'רְצֵה'},
];
const FESTIVAL_INSERT = {
  id: 'festival',
  when: ['pesach', 'cholHamoedPesach'],
  sections: [
    {id: 'opening', text: 'יַעֲלֶה'},
    {
      id: 'intermediate',
      when: ['cholHamoedPesach'],
      continues: true,
      text: 'מוֹעֵד',
    },
    {id: 'holiday', when: ['pesach'], continues: true, text: 'חַג'},
  ],
};

function resolveSample(sections, options, fields) {
  const prayer = compileSamplePrayer(sections, fields);
  return resolvePrayer(prayer, {rite: 'mizrach', gender: 'm', ...options});
}

function getTexts(rows) {
  return rows.map(row => row.text);
}

test('shows the fallback rite for a rite with no text', () => {
  const rows = resolveSample(
    [{id: 'word', text: {mizrach: 'אָז', 'sephardi, ashkenazi': 'אָמֵן'}}],
    {rite: 'baladi'},
    {riteFallbacks: {baladi: 'mizrach'}},
  );

  expect(getTexts(rows)).toEqual(['אָז']);
});

test.each([
  ['m', ['מוֹדֶה אֲנִי']],
  ['f', ['מוֹדָה אֲנִי', 'אָמֵן']],
])('selects the wording and sections of gender %s', (gender, expectedTexts) => {
  const sections = [
    {id: 'thanks', text: '{מוֹדֶה|מוֹדָה} אֲנִי'},
    {id: 'women', gender: 'f', text: 'אָמֵן'},
  ];

  expect(getTexts(resolveSample(sections, {gender}))).toEqual(expectedTexts);
});

test('leaves no double space where a gender form is empty', () => {
  const rows = resolveSample([{id: 'words', text: 'אָז {טוֹב|} אָמֵן'}], {
    gender: 'f',
  });

  expect(getTexts(rows)).toEqual(['אָז אָמֵן']);
});

test.each([
  [[], ['חוֹל']],
  [['shabbat'], ['רְצֵה']],
])(
  'selects one alternative for conditions %j',
  (conditionIds, expectedTexts) => {
    expect(getTexts(resolveSample(ALTERNATIVES, {conditionIds}))).toEqual(
      expectedTexts,
    );
  },
);

test('hides a section whose group has a condition that does not hold', () => {
  const group = {id: 'wine', when: ['wine'], sections: ALTERNATIVES};

  expect(resolveSample([group], {conditionIds: ['shabbat']})).toEqual([]);
});

test('selects the count of the night', () => {
  const nights = ['אֶחָד', ...Array(47).fill('יוֹם'), 'אַחֲרוֹן'];

  const rows = resolveSample([{id: 'count', nights}], {nightNumber: 49});

  expect(rows).toMatchObject([{kind: 'count', text: 'אַחֲרוֹן'}]);
});

describe('continued paragraphs', () => {
  test('close over an insert that is not said', () => {
    expect(getTexts(resolveSample(SENTENCE))).toEqual(['אָז אָמֵן']);
  });

  test('mark the inserted words and not the whole row', () => {
    const rows = resolveSample(SENTENCE, {conditionIds: ['shabbat']});

    expect(rows).toMatchObject([
      {
        text: 'אָז רְצֵה אָמֵן',
        insertIds: [],
        segments: [{insertIds: []}, {insertIds: ['shabbat']}, {insertIds: []}],
      },
    ]);
  });

  test('never join an instruction', () => {
    const rows = resolveSample([
      {id: 'quietly', instruction: 'בלחש'},
      SENTENCE[2],
    ]);

    expect(rows.map(row => row.kind)).toEqual(['instruction', 'paragraph']);
  });
});

test('marks an insert with only the conditions that hold', () => {
  const rows = resolveSample([FESTIVAL_INSERT], {
    conditionIds: ['pesach', 'shabbat'],
  });

  expect(rows).toMatchObject([{insertIds: ['pesach'], timing: null}]);
});

test('does not mark a food section as an insert', () => {
  const rows = resolveSample([{id: 'wine', when: ['wine'], text: 'יַיִן'}], {
    conditionIds: ['wine'],
  });

  expect(rows).toMatchObject([{insertIds: []}]);
});

describe('when it is unknown whether the sun has set', () => {
  test('shows both alternatives on the eve of an occasion', () => {
    const rows = resolveSample(ALTERNATIVES, {
      conditionIds: [],
      eveningConditionIds: ['shabbat'],
    });

    expect(rows).toMatchObject([
      {id: 'weekday', timing: 'untilSunset', insertIds: []},
      {id: 'shabbat', timing: 'fromSunset', insertIds: ['shabbat']},
    ]);
  });

  test('shows both alternatives at the end of an occasion', () => {
    const rows = resolveSample(ALTERNATIVES, {
      conditionIds: ['shabbat'],
      eveningConditionIds: [],
    });

    expect(rows.map(row => row.timing)).toEqual(['fromSunset', 'untilSunset']);
  });

  test('labels only the changing words of an insert that both dates have', () => {
    const [row] = resolveSample([FESTIVAL_INSERT], {
      conditionIds: ['cholHamoedPesach'],
      eveningConditionIds: ['pesach'],
    });

    expect(row).toMatchObject({
      timing: null,
      segments: [
        {timing: null},
        {timing: 'untilSunset'},
        {timing: 'fromSunset'},
      ],
    });
  });
});

test('groups consecutive rows of one occasion into one insert', () => {
  const rows = resolveSample(
    [
      {id: 'first', when: ['chanukah', 'purim14'], text: 'עַל'},
      {id: 'second', when: ['chanukah'], text: 'נֵס'},
      {id: 'third', when: ['shabbat'], text: 'רְצֵה'},
      {id: 'fourth', text: 'אָמֵן'},
    ],
    {conditionIds: ['chanukah', 'shabbat']},
  );

  expect(groupInsertRows(rows)).toMatchObject([
    {kind: 'insert', rows: [{id: 'first'}, {id: 'second'}]},
    {kind: 'insert', rows: [{id: 'third'}]},
    {kind: 'paragraph', id: 'fourth'},
  ]);
});
