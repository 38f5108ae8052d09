import { memo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';

import { useRuntime } from '../../context/runtimeContext';
import { useToday } from '../../context/TodayProvider';
import { FIXED_COLORS, NOTE_COLORS, PAPER_SHADOW } from '../../data/palettes';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';
import { formatShortDay } from '../../rules/dateFormat';
import { deleteNote } from '../../services/notes';
import type { Note } from '../../types/records';
import AppText from '../AppText';
import TiltedPaper from '../TiltedPaper';
import Touchable from '../Touchable';

const StickyNote = ({ note }: { note: Note }) => {
  const navigation = useNavigation();
  const { clock } = useRuntime();
  const today = useToday();
  const confirmDeletion = useRecordDeletion('note', deleteNote);
  // The release that ends a long press must not also open the editor.
  const isConfirmingRef = useRef(false);

  const handleLongPress = (): void => {
    isConfirmingRef.current = true;
    confirmDeletion(note).then(() => {
      isConfirmingRef.current = false;
    });
  };
  const handlePress = (): void => {
    if (!isConfirmingRef.current) {
      navigation.navigate('NoteForm', {
        friendId: note.friendId,
        record: note,
      });
    }
  };
  const longPressGesture = useLongPressGesture({
    runOnJS: true,
    onActivate: handleLongPress,
  });

  return (
    <TiltedPaper recordId={note.id} style={styles.cell}>
      <GestureDetector gesture={longPressGesture} touchAction="pan-y">
        <Touchable
          style={[styles.paper, { backgroundColor: NOTE_COLORS[note.color] }]}
          onPress={handlePress}
        >
          <AppText
            font="script"
            size={22}
            numberOfLines={9}
            style={styles.body}
          >
            {note.body}
          </AppText>
          <AppText size={12} style={styles.date}>
            {formatShortDay(clock.toLocalDay(note.createdAt), today)}
          </AppText>
        </Touchable>
      </GestureDetector>
    </TiltedPaper>
  );
};

export default memo(StickyNote);

const styles = StyleSheet.create({
  cell: { paddingHorizontal: 6, paddingVertical: 8 },

  paper: {
    gap: 6,
    padding: 12,
    borderRadius: 3,
    borderBottomRightRadius: 18,
    boxShadow: PAPER_SHADOW,
  },

  body: { lineHeight: 25, color: FIXED_COLORS.ink },

  date: { color: FIXED_COLORS.inkMuted },
});
