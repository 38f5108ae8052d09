import { PALETTE_IDS } from '../../constants/recordOptions';
import { formatYearlyDate } from '../../rules/dateFormat';
import { pickOptionById } from '../../rules/recordDefaults';
import { joinDetails } from '../../rules/text';
import type { MatchedCandidate } from '../../services/contactImport/candidateSources';
import Avatar from '../Avatar';
import ListRow from '../ListRow';
import SelectionMark from '../SelectionMark';

interface ImportCandidateRowProps {
  candidate: MatchedCandidate;
  isSelected: boolean;
  onPress(): void;
}

const ImportCandidateRow = ({
  candidate,
  isSelected,
  onPress,
}: ImportCandidateRowProps) => {
  const { name, birthday, friendId, phones, emails } = candidate;
  return (
    <ListRow
      role="checkbox"
      isChecked={isSelected}
      leading={
        <Avatar
          friend={{
            name,
            avatarUri: null,
            paletteId: pickOptionById(PALETTE_IDS, name),
          }}
          size={44}
        />
      }
      title={name}
      subtitle={joinDetails([
        friendId !== null && 'Already in your circle',
        birthday
          ? `Birthday ${formatYearlyDate(birthday)}`
          : phones[0] ?? emails[0],
      ])}
      badge={<SelectionMark isSelected={isSelected} />}
      onPress={onPress}
    />
  );
};

export default ImportCandidateRow;
