import { useEffect, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import Cake from 'lucide-react-native/icons/cake';
import FileUser from 'lucide-react-native/icons/file-user';

import { GUTTER } from '../../constants/layout';
import { useCandidateImport } from '../../hooks/useCandidateImport';
import { useUnfinishedTask } from '../../hooks/useUnfinishedTask';
import { describeOmissions } from '../../rules/contacts/omissionText';
import { containsAllWords, splitQueryWords } from '../../rules/search/folding';
import type {
  MatchedCandidate,
  MatchedCandidateList,
} from '../../services/contactImport/candidateSources';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import EmptyState from '../EmptyState';
import FormHint from '../form/FormHint';
import ScreenList from '../ScreenList';
import SearchBar from '../SearchBar';
import SectionTitle from '../SectionTitle';
import ImportCandidateRow from './ImportCandidateRow';
import ImportFooter from './ImportFooter';

interface ImportPickerProps {
  list: MatchedCandidateList;
  onChooseFile(): void;
}

const ImportPicker = ({
  list: { candidates, omissions },
  onChooseFile,
}: ImportPickerProps) => {
  const startImport = useCandidateImport();
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState(new Set<string>());
  useUnfinishedTask(selectedIds.size > 0);
  // On iOS the keyboard would cover the footer's button.
  useEffect(() => Keyboard.dismiss(), [selectedIds]);

  const visibleCandidates = useMemo(() => {
    const words = splitQueryWords(searchText);
    return candidates.filter(({ searchName }) =>
      containsAllWords(searchName, words),
    );
  }, [candidates, searchText]);

  const selectCandidates = (added: MatchedCandidate[]): void =>
    setSelectedIds(new Set([...selectedIds, ...added.map(({ id }) => id)]));
  const handleToggle = (candidate: MatchedCandidate): void =>
    selectedIds.has(candidate.id)
      ? setSelectedIds(
          new Set([...selectedIds].filter(id => id !== candidate.id)),
        )
      : selectCandidates([candidate]);
  const bulkAction =
    selectedIds.size > 0
      ? { title: 'Clear selection', onPress: () => setSelectedIds(new Set()) }
      : {
          title: 'Select all',
          onPress: () => selectCandidates(visibleCandidates),
        };

  return (
    <>
      <View style={styles.search}>
        <SearchBar
          placeholder="Search contacts"
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      <ScreenList
        data={visibleCandidates}
        keyExtractor={candidate => candidate.id}
        renderItem={({ item }) => (
          <ImportCandidateRow
            candidate={item}
            isSelected={selectedIds.has(item.id)}
            onPress={() => handleToggle(item)}
          />
        )}
        ListHeaderComponent={
          <>
            <ChipRow>
              <Chip
                title="Everyone with a birthday"
                Icon={Cake}
                onPress={() =>
                  selectCandidates(
                    candidates.filter(({ birthday }) => birthday !== null),
                  )
                }
              />
              <Chip
                title="Use a vCard file"
                Icon={FileUser}
                onPress={onChooseFile}
              />
            </ChipRow>
            <SectionTitle
              title="Contacts"
              count={visibleCandidates.length}
              action={bulkAction}
            />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            title="Nobody found"
            message="Try another name, or use a vCard file."
          />
        }
        ListFooterComponent={
          omissions.length > 0 ? (
            <FormHint
              text={`Left out: ${describeOmissions(omissions).join(', ')}.`}
            />
          ) : null
        }
      />
      <ImportFooter
        selectedCount={selectedIds.size}
        onImport={choices =>
          startImport(
            {
              omissions,
              candidates: candidates.filter(({ id }) => selectedIds.has(id)),
            },
            choices,
          )
        }
      />
    </>
  );
};

export default ImportPicker;

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER },
});
