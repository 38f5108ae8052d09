export const NUDGE_SUGGESTIONS = [
  { event: 'Interview', title: 'Ask how the interview went' },
  { event: 'Doctor visit', title: 'Ask how the doctor visit went' },
  { event: 'Move', title: 'Ask how the move went' },
  { event: 'Exam', title: 'Ask how the exam went' },
];
