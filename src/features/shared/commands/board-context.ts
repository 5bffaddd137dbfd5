import { createContext, use, useSyncExternalStore } from 'react';
import type { BoardState, CommandBoard } from './command-board';

export const BoardContext = createContext<CommandBoard | null>(null);

export function useBoard(): CommandBoard {
  const board = use(BoardContext);
  if (!board) throw new Error('useBoard needs a BoardContext above it.');
  return board;
}

/** Draws again only when the part that `read` picks has changed. */
export function useBoardState<Part>(read: (state: BoardState) => Part): Part {
  const board = useBoard();
  return useSyncExternalStore(board.subscribe, () => read(board.state()));
}
