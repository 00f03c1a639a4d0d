import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import PrayerListFooter from '../../components/prayers/PrayerListFooter';
import SettingSegments from '../../components/settings/SettingSegments';
import SectionTitle from '../../components/text/SectionTitle';
import {useIsSavingEnabled} from '../../hooks/useIsSavingEnabled';
import {translate} from '../../logic/localization/localization';
import {MAX_DIVIDER_COUNT, countDividers} from '../../logic/prayers/prayerList';
import {CONTENT_COLUMN, SPACING} from '../../styles/tokens';
import EditorRow from './EditorRow';
import MoveSheet from './MoveSheet';
import {usePrayerListEditor} from './usePrayerListEditor';

// Just over a row's long press of 500 ms, so that scrolling and the back
// gesture work until a row is lifted.
const DRAG_ACTIVATION_DELAY_MS = 520;
const CELL_ANIMATIONS = {opacity: 1};

export default function PrayerListEditorPage() {
  const listRef = useRef(null);
  const editor = usePrayerListEditor();
  const isSavingEnabled = useIsSavingEnabled();
  const [panGesture] = useState(() =>
    Gesture.Pan().activateAfterLongPress(DRAG_ACTIVATION_DELAY_MS),
  );
  const {items, moveItem} = editor;
  const dividerCount = countDividers(items);

  return (
    <Screen testID="prayerListEditor">
      <Header
        testIDPrefix="prayerListEditor"
        title={translate('settings.editPrayerList')}
        subtitle={translate('prayers.editor.hint')}
      />
      <View style={[CONTENT_COLUMN, styles.column]}>
        <ReorderableList
          ref={listRef}
          testID="prayerListEditor.list"
          data={items}
          keyExtractor={item => item.id}
          initialNumToRender={items.length}
          renderItem={({item, index}) => (
            <EditorRow
              item={item}
              index={index}
              itemCount={items.length}
              onMove={moveItem}
              onOpenMoveSheet={editor.openMoveSheet}
            />
          )}
          ListHeaderComponent={
            <View style={styles.listHeader}>
              <SectionTitle>
                {translate('prayers.editor.seasonal')}
              </SectionTitle>
              <SettingSegments
                testIDPrefix="prayerListEditor"
                settingName="seasonalMode"
              />
              <SectionTitle>{translate('prayers.editor.myList')}</SectionTitle>
            </View>
          }
          contentContainerStyle={styles.content}
          panGesture={panGesture}
          cellAnimations={CELL_ANIMATIONS}
          shouldUpdateActiveItem
          onReorder={({from, to}) => moveItem(items[from], from, to)}
          onViewableItemsChanged={editor.trackVisibleItems}
        />
      </View>
      <PrayerListFooter
        testIDPrefix="prayerListEditor"
        action={{
          testID: 'prayerListEditor.addDividerButton',
          icon: 'plus',
          label: translate('prayers.editor.addDivider', {
            used: dividerCount,
            total: MAX_DIVIDER_COUNT,
          }),
          isDisabled: !isSavingEnabled || dividerCount >= MAX_DIVIDER_COUNT,
          onPress: editor.addVisibleDivider,
        }}
        onScrollToTop={() =>
          listRef.current.scrollToOffset({offset: 0, animated: false})
        }
        onScrollToEnd={() => listRef.current.scrollToEnd({animated: false})}
      />
      <MoveSheet
        {...editor.moveSheet}
        itemCount={items.length}
        onMove={moveItem}
        onClose={editor.closeMoveSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {flex: 1},
  content: {paddingBottom: SPACING.sm},
  listHeader: {
    gap: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
});
