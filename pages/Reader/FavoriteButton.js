import {useDispatch, useSelector} from 'react-redux';
import IconButton from '../../components/buttons/IconButton';
import {
  selectFavoriteChapterNumbers,
  toggleFavorite,
} from '../../data/store/favoritesSlice';
import {useIsSavingEnabled} from '../../hooks/useIsSavingEnabled';
import {useServices} from '../../hooks/useServices';
import {translate} from '../../logic/localization/localization';

export default function FavoriteButton({chapterNumber}) {
  const dispatch = useDispatch();
  const {clock} = useServices();
  const isFavorite = useSelector(selectFavoriteChapterNumbers).includes(
    chapterNumber,
  );
  const isSavingEnabled = useIsSavingEnabled();

  return (
    <IconButton
      testID="reader.favoriteButton"
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'accent' : 'text'}
      label={translate(
        isFavorite ? 'reader.removeFavorite' : 'reader.addFavorite',
      )}
      aria-selected={isFavorite}
      isDisabled={!isSavingEnabled}
      onPress={() =>
        dispatch(
          toggleFavorite({
            chapter: chapterNumber,
            addedAt: clock.getNow().toISOString(),
          }),
        )
      }
    />
  );
}
