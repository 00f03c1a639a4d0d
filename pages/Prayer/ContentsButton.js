import {useState} from 'react';
import IconButton from '../../components/buttons/IconButton';
import ListRow from '../../components/lists/ListRow';
import RowGroup from '../../components/lists/RowGroup';
import Sheet from '../../components/popups/Sheet';
import SectionTitle from '../../components/text/SectionTitle';
import {translate} from '../../logic/localization/localization';
import InsertSwitches from './InsertSwitches';

const MIN_HEADING_COUNT = 2;

function getTitle(hasHeadings, hasInserts) {
  if (hasHeadings && hasInserts) {
    return translate('prayers.contents.headingsAndInserts');
  }
  return translate(
    hasHeadings ? 'prayers.contents.headings' : 'prayers.contents.inserts',
  );
}

/** Opens the sheet of headings and insert switches, if the prayer has either. */
export default function ContentsButton({reading, onJumpToRow}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const headingRows = reading.rows.filter(row => row.kind === 'heading');
  const hasHeadings = headingRows.length >= MIN_HEADING_COUNT;
  const hasInserts = reading.availableChoices.insertIds.length > 0;
  const title = getTitle(hasHeadings, hasInserts);
  if (!hasHeadings && !hasInserts) {
    return null;
  }

  function jumpToHeading(row) {
    setIsSheetVisible(false);
    onJumpToRow(reading.rows.indexOf(row));
  }

  return (
    <>
      <IconButton
        testID="prayer.contentsButton"
        icon="format-list-bulleted"
        label={title}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        testID="prayer.contentsSheet"
        title={title}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}>
        {hasHeadings && (
          <RowGroup>
            {headingRows.map(row => (
              <ListRow
                key={row.id}
                testID={`prayer.contents.${row.id}`}
                title={row.text}
                onPress={() => jumpToHeading(row)}
              />
            ))}
          </RowGroup>
        )}
        {hasHeadings && hasInserts && (
          <SectionTitle>{translate('prayers.contents.inserts')}</SectionTitle>
        )}
        {hasInserts && <InsertSwitches reading={reading} />}
      </Sheet>
    </>
  );
}
