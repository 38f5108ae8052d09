import { useFriend } from '../../context/friendContext';
import { splitDay } from '../../rules/calendar';
import { formatYearlyDate } from '../../rules/dateFormat';
import AppText from '../AppText';
import Card from '../Card';

const OverviewOriginStory = () => {
  const { originStory, metOn } = useFriend();
  return (
    <Card>
      <AppText role="heading" font="bold">
        How we met
        {metOn !== null && (
          <AppText size={13} tone="muted">{` · ${formatYearlyDate(
            splitDay(metOn),
          )}`}</AppText>
        )}
      </AppText>
      {originStory === null ? (
        <AppText tone="muted">
          Every story starts somewhere. Tap the pencil to write yours.
        </AppText>
      ) : (
        <AppText font="script" size={23}>
          {originStory}
        </AppText>
      )}
    </Card>
  );
};

export default OverviewOriginStory;
