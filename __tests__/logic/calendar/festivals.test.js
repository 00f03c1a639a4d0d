/* eslint-disable no-bitwise -- The library's holiday flags are a bit mask. */
import {flags, HDate, HebrewCalendar} from '@hebcal/core';
import {getFestivalId, getInsertIds} from '../../../logic/calendar/festivals';
import {getHebrewDate} from '../../../logic/calendar/hebrewDate';
import {getOccasionIds} from '../../../logic/calendar/occasions';

const FIRST_DAY_NUMBER = new HDate(1, 'Tishrei', 5787).abs();
const DATES = Array.from({length: 20 * 365}, (_, index) =>
  getHebrewDate(FIRST_DAY_NUMBER + index),
);

describe.each([true, false])('over 20 years with isIsrael %s', isIsrael => {
  function getLibraryDates(flag) {
    return DATES.filter(({dayNumber}) =>
      HebrewCalendar.getHolidaysOnDate(dayNumber, isIsrael)?.some(
        ({mask}) =>
          mask & flag && !(mask & (flags.YOM_KIPPUR_KATAN | flags.BEHAB)),
      ),
    );
  }

  function getDatesWithId(pattern) {
    return DATES.filter(date => {
      const insertIds = getInsertIds(date, {isIsrael, isWalled: false});
      return getOccasionIds({...date, insertIds}).some(id => pattern.test(id));
    });
  }

  test("the festivals agree with the library's holiday table", () => {
    expect(DATES.filter(date => getFestivalId(date, isIsrael))).toEqual(
      getLibraryDates(flags.CHAG),
    );
  });

  test.each([
    ['cholHamoed', flags.CHOL_HAMOED],
    ['roshChodesh', flags.ROSH_CHODESH],
  ])("%s agrees with the library's holiday table", (id, flag) => {
    expect(getDatesWithId(new RegExp(id))).toEqual(getLibraryDates(flag));
  });

  test("the public minor fasts agree with the library's holiday table", () => {
    const isFirstbornFast = date => date.hebrewMonth === 1;

    expect(getDatesWithId(/Fast$/)).toEqual(
      getLibraryDates(flags.MINOR_FAST).filter(date => !isFirstbornFast(date)),
    );
  });
});
