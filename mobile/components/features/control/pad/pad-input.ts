import throttle from 'throttleit';
import { createStore } from 'zustand/vanilla';

import type { Bindings, ButtonId, SliderId } from '../layouts/controls';

/** Two moving sliders then use under a third of a 9600 baud link. */
const SLIDER_INTERVAL_MS = 50;

export type SendLine = (line: string, coalescingKey?: string) => void;

interface HeldButton {
  id: ButtonId;
  command: string | undefined;
  releaseCommand: string | undefined;
}

interface PadState {
  /** In the order in which they were pressed, with the commands that they had then. */
  heldButtons: readonly HeldButton[];
  sliderValues: Record<SliderId, number>;
}

/** Turns presses, releases and slider movements into command lines. */
export class PadInput {
  readonly store = createStore<PadState>(() => ({ heldButtons: [], sliderValues: { slider1: 0, slider2: 0 } }));
  private readonly sliderSenders: Record<SliderId, SendLine>;

  constructor(
    private readonly getBindings: () => Bindings,
    private readonly sendLine: SendLine,
  ) {
    this.sliderSenders = {
      slider1: throttle(sendLine, SLIDER_INTERVAL_MS),
      slider2: throttle(sendLine, SLIDER_INTERVAL_MS),
    };
  }

  pressButton(id: ButtonId): void {
    const { heldButtons } = this.store.getState();
    if (heldButtons.some((button) => button.id === id)) return;
    const { bindings, releaseBindings } = this.getBindings();
    const command = bindings[id];
    if (command) this.sendLine(command);
    this.store.setState({ heldButtons: [...heldButtons, { id, command, releaseCommand: releaseBindings[id] }] });
  }

  releaseButton(id: ButtonId): void {
    const { heldButtons } = this.store.getState();
    const releaseCommand = heldButtons.find((button) => button.id === id)?.releaseCommand;
    const remainingButtons = heldButtons.filter((button) => button.id !== id);
    this.store.setState({ heldButtons: remainingButtons });
    if (!releaseCommand) return;
    this.sendLine(releaseCommand);
    // A shared release command, such as a car's stop, also cancels a button that is still held.
    const cancelledButton = remainingButtons.findLast((button) => button.releaseCommand === releaseCommand);
    if (cancelledButton?.command) this.sendLine(cancelledButton.command);
  }

  releaseAllButtons(): void {
    const releaseCommands = new Set(this.store.getState().heldButtons.map((button) => button.releaseCommand));
    this.store.setState({ heldButtons: [] });
    for (const command of releaseCommands) if (command) this.sendLine(command);
  }

  moveSlider(id: SliderId, value: number): void {
    this.store.setState(({ sliderValues }) => ({ sliderValues: { ...sliderValues, [id]: value } }));
    const command = this.getBindings().bindings[id];
    if (command) this.sliderSenders[id](`${command}:${value}`, id);
  }
}
