import { Component, type ReactNode } from 'react';

interface Props {
  /** What stands in for the children once they have thrown. */
  fallback(error: unknown, retry: () => void): ReactNode;
  /** What the children show. When that changes they get another try. */
  subject?: unknown;
  children: ReactNode;
}

interface State {
  subject: unknown;
  caught: { error: unknown } | null;
}

/** Keeps an error in drawing its children from reaching anything around them. */
export class Boundary extends Component<Props, State> {
  override state: State = { subject: this.props.subject, caught: null };

  static getDerivedStateFromError(error: unknown): Partial<State> {
    return { caught: { error } };
  }

  static getDerivedStateFromProps({ subject }: Props, state: State): State | null {
    return subject === state.subject ? null : { subject, caught: null };
  }

  override render(): ReactNode {
    const { caught } = this.state;
    if (!caught) return this.props.children;
    return this.props.fallback(caught.error, () => this.setState({ caught: null }));
  }
}
