import {useMemo} from 'react';
import ReadingScreen from '../../components/reading/ReadingScreen';
import VerseRow from '../../components/reading/VerseRow';
import ReadingText from '../../components/text/ReadingText';
import {translate} from '../../logic/localization/localization';
import {
  SECTION_VERSE_COUNT,
  createNameSections,
} from '../../logic/psalms/nameReading';
import LetterStrip from './LetterStrip';
import NameForm from './NameForm';
import {createNameRows} from './nameRows';
import SavedNames from './SavedNames';
import SectionHeading from './SectionHeading';
import {useActiveSection} from './useActiveSection';
import {useNameEntry} from './useNameEntry';

const ROW_RENDERERS = {
  letter: ({section, sectionIndex}) => (
    <SectionHeading
      testID={`nameReading.heading.${sectionIndex}`}
      title={translate('nameReading.letter', {letter: section.letter})}
      caption={section.word}
    />
  ),
  verse: ({verse, sectionIndex}) => (
    <VerseRow
      testID={`nameReading.verse.${sectionIndex}.${verse.verseNumber}`}
      verse={verse}
    />
  ),
  closingLine: ({text}) => (
    <>
      <SectionHeading
        title={translate('nameReading.closingLine.title')}
        caption={translate('nameReading.closingLine.caption')}
      />
      <ReadingText testID="nameReading.closingLine" isCentered>
        {text}
      </ReadingText>
    </>
  ),
};

const renderRow = row => ROW_RENDERERS[row.type](row);

export default function NameReadingPage() {
  const form = useNameEntry();
  const sections = useMemo(() => createNameSections(form.entry), [form.entry]);
  const rows = useMemo(() => createNameRows(sections), [sections]);
  const {readingRef, activeIndex, jumpToSection, trackVisibleRows} =
    useActiveSection(rows);
  const hasName = sections.length > 0;

  return (
    <ReadingScreen
      ref={readingRef}
      testID="nameReading"
      title={translate('nameReading.title')}
      listKey={form.openCount}
      listHeader={
        <>
          <NameForm
            form={form}
            verseCount={sections.length * SECTION_VERSE_COUNT}
          />
          {!hasName && <SavedNames onOpen={form.openEntry} />}
        </>
      }
      pinnedFooter={
        hasName && (
          <LetterStrip
            sections={sections}
            activeIndex={activeIndex}
            onSelect={jumpToSection}
          />
        )
      }
      rows={rows}
      renderRow={renderRow}
      onVisibleRowsChange={trackVisibleRows}
    />
  );
}
