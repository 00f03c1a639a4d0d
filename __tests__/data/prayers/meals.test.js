import {RITES} from '../../../logic/prayers/rites';
import {findMatchingRites} from '../../../test/findMatchingRites';
import {getPrayerText} from '../../../test/getPrayerText';

function getGraceText(rite, conditionIds = []) {
  return getPrayerText('birkatHamazon', {rite, conditionIds});
}

function getMeeinShaloshText(rite, conditionIds) {
  return getPrayerText('meeinShalosh', {rite, conditionIds});
}

function getClosingFoods(rite, conditionIds) {
  const text = getMeeinShaloshText(rite, conditionIds);
  return text.split('ברוך אתה יהוה על הארץ ')[1];
}

describe('birkatHamazon', () => {
  test.each([
    ['למנצח בנגינת', [], ['mizrach']],
    ['על נהרות בבל', [], ['sephardi', 'ashkenazi']],
    ['על נהרות בבל', ['chanukah'], []],
    ['הב לן ונבריך', [], ['mizrach']],
    ['האל הזן אותנו', [], ['mizrach']],
    ['כאמור פותח את ידך', [], ['mizrach', 'sephardi', 'baladi']],
    ['ונברכך מלכנו', [], ['baladi']],
    ['יהוה בונה ירושלים', [], ['mizrach']],
    ['בונה ברחמיו ירושלים', [], ['sephardi', 'ashkenazi']],
    ['בונה ברחמיו את ירושלים', [], ['baladi']],
    ['וברשות שבת מלכתא', ['shabbat'], ['mizrach']],
    ['לחיים טובים ולשלום', ['roshChodesh'], ['mizrach', 'sephardi']],
    ['ביום ראש חדש הזה', ['roshChodesh'], ['mizrach']],
    ['חג המצות הזה ביום טוב מקרא קדש', ['pesach'], ['mizrach']],
    ['חג המצות הזה ביום מקרא קדש', ['cholHamoedPesach'], ['mizrach']],
    ['ביום מועד חג הסכות', ['cholHamoedSukkot'], ['baladi']],
    ['ביום שמיני חג עצרת', ['sheminiAtzeret'], ['mizrach']],
    ['ביום שמיני עצרת החג', ['sheminiAtzeret'], ['sephardi']],
    ['ביום השמיני חג העצרת', ['sheminiAtzeret'], ['ashkenazi']],
    ['ועל הנפלאות ועל הנחמות', ['chanukah'], ['mizrach', 'sephardi']],
    ['ועשית עמהם נס ופלא', ['purim14'], ['mizrach']],
    ['כך עשה עמנו נסים', ['purim15'], ['baladi']],
  ])('has "%s" under conditions %j only in %j', (phrase, ids, expected) => {
    const rites = findMatchingRites('birkatHamazon', phrase, {
      conditionIds: ids,
    });
    expect(rites).toEqual(expected);
  });

  test.each([
    ['m', 'אותי ואת אשתי'],
    ['f', 'אותי ואת בעלי'],
  ])('blesses the spouse for gender %s', (gender, expected) => {
    const text = getPrayerText('birkatHamazon', {rite: 'ashkenazi', gender});
    expect(text).toContain(expected);
  });

  describe.each(RITES)('in %s', rite => {
    test('orders three simultaneous inserts within their blessings', () => {
      const text = getGraceText(rite, ['shabbat', 'roshChodesh', 'chanukah']);
      expect(text).toMatch(
        /הזן את הכל.*על הנסים.*ועל המזון.*רצה והחליצנו.*יעלה ויבו?א.*יהוה בונה.*הטוב והמטיב/,
      );
    });

    test('has no insert on a weekday', () => {
      expect(getGraceText(rite)).not.toMatch(/על הנסים|והחליצנו|יעלה ויבו?א/);
    });

    test.each([
      ['chanukah', 'בימי מתתיה'],
      ['purim14', 'בימי מרדכי'],
      ['purim15', 'בימי מרדכי'],
    ])('has only the narrative of %s', (conditionId, expected) => {
      const text = getGraceText(rite, [conditionId]);
      expect(text.match(/בימי (מתתיה|מרדכי)/g)).toEqual([expected]);
    });

    test.each([
      [[], 'מגדיל'],
      [['chanukah'], 'מגדיל'],
      [['shabbat'], 'מגדול'],
      [['roshChodesh'], 'מגדול'],
      [['cholHamoedSukkot'], 'מגדול'],
    ])('under conditions %j reads %s', (conditionIds, expected) => {
      const text = getGraceText(rite, conditionIds);
      expect(text.match(/מגד[יו]ל/g)).toEqual([expected]);
    });
  });
});

describe('meeinShalosh', () => {
  const GRAIN = 'על המחיה ועל הכלכלה';
  const WINE = 'על הגפן ועל פרי הגפן';
  const FRUIT = 'על העץ ועל פרי העץ';

  describe.each(RITES)('opening in %s', rite => {
    test.each([
      [['grain'], GRAIN],
      [['wine'], WINE],
      [['fruit'], FRUIT],
      [['grain', 'wine'], `${GRAIN} ו${WINE}`],
      [['grain', 'fruit'], `${GRAIN} ו${FRUIT}`],
      [['wine', 'fruit'], `${WINE} ו${FRUIT}`],
      [['grain', 'wine', 'fruit'], `${GRAIN} ו${WINE} ו${FRUIT}`],
    ])('names %j', (conditionIds, expected) => {
      expect(getMeeinShaloshText(rite, conditionIds)).toContain(
        `מלך העולם ${expected} ועל תנובת השדה`,
      );
    });
  });

  describe.each(['mizrach', 'sephardi', 'ashkenazi'])('closing in %s', rite => {
    test.each([
      [['grain'], 'ועל המחיה'],
      [['wine'], 'ועל פרי הגפן'],
      [['fruit'], 'ועל הפרות'],
      [['grain', 'wine'], 'ועל המחיה ועל פרי הגפן'],
      [['grain', 'fruit'], 'ועל המחיה ועל הפרות'],
      [['wine', 'fruit'], 'ועל פרי הגפן ועל הפרות'],
      [['grain', 'wine', 'fruit'], 'ועל המחיה ועל פרי הגפן ועל הפרות'],
      [['wine', 'israelWine'], 'ועל פרי גפנה'],
      [['fruit', 'israelFruit'], 'ועל פרותיה'],
      [['wine', 'fruit', 'israelWine'], 'ועל פרי גפנה ועל הפרות'],
      [['wine', 'fruit', 'israelFruit'], 'ועל פרי הגפן ועל פרותיה'],
    ])('names %j', (conditionIds, expected) => {
      expect(getClosingFoods(rite, conditionIds)).toBe(expected);
    });
  });

  test.each([
    [['grain'], 'ועל המחיה'],
    [['wine'], 'ועל הפרות'],
    [['fruit'], 'ועל הפרות'],
    [['wine', 'fruit'], 'ועל הפרות'],
    [['grain', 'wine', 'fruit'], 'ועל המחיה ועל הפרות'],
    [['wine', 'israelWine'], 'ועל פרותיה'],
    [['fruit', 'israelFruit'], 'ועל פרותיה'],
    [['wine', 'fruit', 'israelWine'], 'ועל הפרות'],
    [['wine', 'fruit', 'israelFruit'], 'ועל הפרות'],
    [['wine', 'fruit', 'israelWine', 'israelFruit'], 'ועל פרותיה'],
  ])('closing in baladi names %j', (conditionIds, expected) => {
    expect(getClosingFoods('baladi', conditionIds)).toBe(expected);
  });

  test.each([
    ['mizrach', 'ועל מחיתה'],
    ['sephardi', 'ועל המחיה'],
    ['ashkenazi', 'ועל המחיה'],
    ['baladi', 'ועל המחיה'],
  ])('closing in %s for grain of Israel is "%s"', (rite, expected) => {
    expect(getClosingFoods(rite, ['grain', 'israelGrain'])).toBe(expected);
  });

  test.each([
    ['mizrach', 'ועל מחיתה ועל כלכלתה ועל פרי הגפן'],
    ['sephardi', 'ועל המחיה ועל הכלכלה ועל פרי הגפן'],
    ['ashkenazi', 'ועל המחיה ועל פרי הגפן'],
  ])('names the foods before the closing in %s', (rite, expected) => {
    const text = getMeeinShaloshText(rite, ['grain', 'israelGrain', 'wine']);
    expect(text).toContain(`על הארץ ${expected} ברוך אתה`);
  });

  test.each([
    ['shabbat', RITES],
    ['roshHashanah', RITES],
    ['pesach', RITES],
    ['shavuot', RITES],
    ['sukkot', RITES],
    ['sheminiAtzeret', RITES],
    ['roshChodesh', ['mizrach', 'sephardi', 'ashkenazi']],
    ['cholHamoedPesach', ['mizrach', 'sephardi', 'ashkenazi']],
    ['cholHamoedSukkot', ['mizrach', 'sephardi', 'ashkenazi']],
    ['chanukah', []],
    ['purim14', []],
  ])('has an insert for %s only in %j', (conditionId, expected) => {
    const rites = findMatchingRites('meeinShalosh', 'ביום', {
      conditionIds: ['grain', conditionId],
    });
    expect(rites).toEqual(expected);
  });
});

describe('short prayers', () => {
  test.each([
    ['boreiNefashot', 'רבות וחסרונן', ['mizrach', 'sephardi', 'ashkenazi']],
    ['boreiNefashot', 'מה שברא חי העולמים', ['baladi']],
    ['challah', 'להפריש חלה תרומה', ['mizrach']],
    ['challah', 'להפריש חלה מן העסה', ['sephardi', 'ashkenazi']],
    ['travelersPrayer', 'ולסטים וחיות רעות', ['sephardi', 'ashkenazi']],
  ])('%s has "%s" only in %j', (prayerId, phrase, expected) => {
    const rites = findMatchingRites(prayerId, phrase);
    expect(rites).toEqual(expected);
  });

  test.each(RITES)(
    "the women's form of challah in %s ends at the declaration",
    rite => {
      expect(getPrayerText('challah', {rite, gender: 'f'})).toMatch(
        /הרי זו חלה$/,
      );
    },
  );

  test('travelersPrayer falls back from baladi to mizrach', () => {
    expect(getPrayerText('travelersPrayer', {rite: 'baladi'})).toBe(
      getPrayerText('travelersPrayer', {rite: 'mizrach'}),
    );
  });
});
