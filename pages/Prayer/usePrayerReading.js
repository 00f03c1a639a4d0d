import {useMemo, useState} from 'react';
import {useSetting} from '../../hooks/useSetting';
import {groupInsertRows} from '../../logic/prayers/groupInsertRows';
import {getInitialNightNumber} from '../../logic/prayers/prayerSeasons';
import {
  getActiveInserts,
  getAvailableChoices,
  getReadingConditions,
} from '../../logic/prayers/readingConditions';
import {resolvePrayer} from '../../logic/prayers/resolvePrayer';

/** Resolves `prayer` for `calendarDay` and the choices of this one reading. */
export function usePrayerReading(prayer, calendarDay) {
  const [rite] = useSetting('rite');
  const [gender] = useSetting('gender');
  const [choices, setChoices] = useState({
    insertOverrides: {},
    foodIds: ['grain'],
    israelFoodIds: [],
    nightNumber: getInitialNightNumber(prayer.season, calendarDay),
  });

  const reading = useMemo(() => {
    const conditions = getReadingConditions(calendarDay, choices);
    const availableChoices = getAvailableChoices(prayer, rite);
    const rows = resolvePrayer(prayer, {
      rite,
      gender,
      nightNumber: choices.nightNumber,
      ...conditions,
    });
    return {
      availableChoices,
      activeInserts: getActiveInserts(availableChoices.insertIds, conditions),
      rows: groupInsertRows(rows).map(row => ({...row, key: row.id})),
    };
  }, [calendarDay, choices, gender, prayer, rite]);

  return {
    ...reading,
    choices,
    updateChoices: changes => setChoices({...choices, ...changes}),
  };
}
