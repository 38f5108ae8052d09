import AppText from '../../components/AppText';
import DossierSectionCard from '../../components/dossier/DossierSectionCard';
import ScreenScroll from '../../components/ScreenScroll';
import { DOSSIER_SECTIONS } from '../../constants/recordOptions';
import { useFriend } from '../../context/friendContext';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { createDossierQuery } from '../../services/queries/friendQueries';

const DossierScreen = () => {
  const entries = useLiveQuery(createDossierQuery(useFriend().id));
  if (!entries) {
    return null;
  }
  return (
    <ScreenScroll gap={10}>
      {entries.length === 0 && (
        <AppText font="script" size={24} isCentered>
          It's the little things
        </AppText>
      )}
      {DOSSIER_SECTIONS.map(section => (
        <DossierSectionCard
          key={section}
          section={section}
          entries={entries.filter(entry => entry.section === section)}
        />
      ))}
    </ScreenScroll>
  );
};

export default DossierScreen;
