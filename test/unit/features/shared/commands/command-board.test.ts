import { createCommandBoard } from '@/features/shared/commands/command-board';

const step = (message) => ({ message, undo: async () => {} });
const offered = (board) => board.state().undoSteps.map(({ message }) => message);

test('a command that was running during Delete all offers no Undo, and a later one does', () => {
  const board = createCommandBoard();
  const { era } = board.state();
  board.offerUndo(step('before'), era);
  board.beginNewEra();
  board.offerUndo(step('during'), era);
  board.offerUndo(step('after'), board.state().era);
  expect(offered(board)).toEqual(['after']);
});

test('a long run of commands keeps its latest hundred steps', () => {
  const board = createCommandBoard();
  const numbers = Array.from({ length: 150 }, (_, number) => number);
  for (const number of numbers) board.offerUndo(step(number), board.state().era);
  expect(offered(board)).toEqual(numbers.slice(50));
});
