import {translate} from '../../logic/localization/localization';
import IconButton from './IconButton';

const EDGE_ICONS = {top: 'arrow-collapse-up', bottom: 'arrow-collapse-down'};

/** The button that scrolls a long list to `edge`, top or bottom. */
export default function ScrollEdgeButton({edge, testIDPrefix, ...buttonProps}) {
  return (
    <IconButton
      testID={`${testIDPrefix}.${edge}Button`}
      icon={EDGE_ICONS[edge]}
      color="textMuted"
      label={translate(`common.scrollTo.${edge}`)}
      {...buttonProps}
    />
  );
}
