import ImportPicker from '../components/contactImport/ImportPicker';
import ImportUnavailable from '../components/contactImport/ImportUnavailable';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { useCandidateSource } from '../hooks/useCandidateSource';

const ContactImportScreen = () => {
  const { source, chooseVcardFile } = useCandidateSource();
  return (
    <Screen>
      <ScreenHeader title="Add people" />
      {source.status === 'loaded' ? (
        <ImportPicker
          key={source.listId}
          list={source.list}
          onChooseFile={chooseVcardFile}
        />
      ) : (
        <ImportUnavailable
          error={source.status === 'failed' ? source.error : null}
          onChooseFile={chooseVcardFile}
        />
      )}
    </Screen>
  );
};

export default ContactImportScreen;
