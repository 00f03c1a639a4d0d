import {isHiddenFromAccessibility, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {MIN_TARGET_SIZE} from '../../styles/tokens';
import {createCompletedRecord} from '../../test/createCompletedRecord';
import {createFavorites} from '../../test/createStoredItems';
import {TODAY} from '../../test/days';
import {pressControls, renderApp} from '../../test/renderApp';

const STORED_STATE = {
  favorites: createFavorites([23]),
  progress: {portionRecords: [createCompletedRecord(TODAY - 2)]},
  reminderSettings: {dailyOn: true, content: 'custom'},
  savedNames: [{name: 'דוד'}],
};

function isControl({type, props}) {
  return (
    typeof type === 'string' &&
    (type === 'TextInput' ||
      Boolean(props.onClick || props.onAccessibilityAction))
  );
}

/** Returns the least height that the styles of `element` and its content allow. */
function getMinHeight(element) {
  const isHost = typeof element.type === 'string';
  const style = (isHost && StyleSheet.flatten(element.props.style)) || {};
  const childHeights = (element.children ?? []).map(getMinHeight);
  const contentHeight = Math.max(style.lineHeight ?? 0, ...childHeights);
  return Math.max(
    style.minHeight ?? 0,
    contentHeight + 2 * (style.paddingVertical ?? 0),
  );
}

/** A control with no width of its own stretches to its container. */
function getMinWidth(element) {
  const style =
    typeof element.type === 'string' && StyleSheet.flatten(element.props.style);
  return style?.minWidth || (element.parent ? getMinWidth(element.parent) : 0);
}

function listFaults(control) {
  const {type, props} = control;
  const label = props['aria-label'] ?? props.accessibilityLabel ?? '';
  const isField = type === 'TextInput';
  return [
    !/[א-ת]/.test(label) && 'no Hebrew label',
    !(isField || props.role || props.accessibilityRole) && 'no role',
    getMinHeight(control) < MIN_TARGET_SIZE && 'too short',
    !isField && getMinWidth(control) < MIN_TARGET_SIZE && 'too narrow',
  ]
    .filter(Boolean)
    .map(fault => `${props.testID ?? label}: ${fault}`);
}

test.each([
  {route: 'Home'},
  {route: 'Home', presses: ['home.themeButton']},
  {route: 'PsalmsIndex'},
  {route: 'Favorites'},
  {
    route: 'Reader',
    params: {chapterNumber: 67},
    presses: ['reader.autoScrollButton'],
  },
  {
    route: 'Reader',
    params: {chapterNumber: 1},
    presses: ['reader.displayButton'],
  },
  {
    route: 'Reader',
    params: {chapterNumber: 150},
    presses: ['reader.nextButton'],
  },
  {route: 'Search'},
  {route: 'NameReading'},
  {route: 'Random'},
  {route: 'Prayers'},
  {route: 'Prayer', params: {prayerId: 'meeinShalosh'}},
  {route: 'Prayer', params: {prayerId: 'omerCount'}},
  {
    route: 'Prayer',
    params: {prayerId: 'birkatHamazon'},
    presses: ['prayer.contentsButton'],
  },
  {route: 'PrayerListEditor'},
  {route: 'Settings'},
  {route: 'Settings', presses: ['settings.rite']},
  {route: 'Reminders'},
  {route: 'CityPicker'},
  {route: 'WhatsNew'},
  {route: 'Credits'},
])(
  'every control has a Hebrew label, a role and a 44-point target: %j',
  async ({route, params, presses = []}) => {
    await renderApp({route, params, ...STORED_STATE});
    await pressControls(...presses);

    const controls = screen.root
      .findAll(isControl)
      .filter(
        control =>
          !isHiddenFromAccessibility(control) &&
          control.props.importantForAccessibility !== 'no',
      );

    expect(controls).not.toHaveLength(0);
    expect(controls.flatMap(listFaults)).toEqual([]);
  },
);
