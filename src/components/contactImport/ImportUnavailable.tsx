import BookUser from 'lucide-react-native/icons/book-user';
import FileUser from 'lucide-react-native/icons/file-user';

import { useSystemSettings } from '../../hooks/useSystemSettings';
import { getUserMessage, hasErrorCode } from '../../rules/appError';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ScreenScroll from '../ScreenScroll';

interface ImportUnavailableProps {
  /** Null while the contacts are loading. */
  error: unknown;
  onChooseFile(): void;
}

const ImportUnavailable = ({ error, onChooseFile }: ImportUnavailableProps) => {
  const openSystemSettings = useSystemSettings();
  return (
    <ScreenScroll>
      {error === null ? (
        <EmptyState
          Icon={BookUser}
          title="Finding your people…"
          message="Your contacts are only read, and never leave this phone."
        />
      ) : (
        <EmptyState
          Icon={BookUser}
          title="No contacts to show"
          message={getUserMessage(
            error,
            "Your contacts couldn't be read. You can use a vCard file instead.",
          )}
        >
          <Button
            title="Use a vCard file"
            Icon={FileUser}
            onPress={onChooseFile}
          />
          {hasErrorCode(error, 'permissionDenied') && (
            <Button
              title="Open settings"
              variant="secondary"
              onPress={() => openSystemSettings('application')}
            />
          )}
        </EmptyState>
      )}
    </ScreenScroll>
  );
};

export default ImportUnavailable;
