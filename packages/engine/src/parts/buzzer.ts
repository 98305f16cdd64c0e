import { createPinRow, definePart, type PartBehavior, type PartContext } from './definition';

/** The pitch of a typical self-oscillating buzzer. */
const STEADY_PITCH_HZ = 2300;
/** Above the 0.14 mA that a pull-up drives through the buzzer. */
const MIN_AUDIBLE_CURRENT_MA = 0.2;
/** Slower switching sounds as separate beeps. */
const MIN_TONE_HZ = 30;
/** A smaller relative change of period is jitter of the program's loop. */
const PITCH_TOLERANCE = 0.01;
const STEADY_CURRENT_RATIO = 0.999;

/** Sounds a changing current of either polarity at its frequency, and a steady one only if it is positive. */
function createBuzzerBehavior(part: PartContext): PartBehavior<{ frequencyHz: number }> {
  const current = part.getCurrent(0);
  const [positive, negative] = [part.getPin('positive'), part.getPin('negative')];
  const state = part.createState({ frequencyHz: 0, isOn: false, turnOnUs: -Infinity });
  // It runs while the program makes a tone by toggling the pin.
  const toggleTimer = part.createTimer(updateFrequency);
  // It expires if a backward current outlasts the longest period of a tone.
  const reverseTimer = part.createTimer(() => part.reportReverseCurrent(0));

  function setFrequency(frequencyHz: number): void {
    state.frequencyHz = Math.round(frequencyHz);
    part.publishOutputs();
  }

  function measurePeriod(): void {
    const timeUs = part.getTimeUs();
    const periodUs = timeUs - state.turnOnUs;
    const frequencyHz = 1e6 / periodUs;
    state.turnOnUs = timeUs;
    if (periodUs === 0 || frequencyHz < MIN_TONE_HZ) return;
    if (Math.abs(frequencyHz - state.frequencyHz) > frequencyHz * PITCH_TOLERANCE) setFrequency(frequencyHz);
    toggleTimer.schedule(timeUs + 2 * periodUs);
  }

  function updateFrequency(): void {
    const peakMa = current.getPeakMa();
    const isAudible = peakMa >= MIN_AUDIBLE_CURRENT_MA;
    reverseTimer.cancel();
    const waveform = isAudible ? (positive.getWaveform() ?? negative.getWaveform()) : null;
    if (waveform && Math.abs(current.getMeanMa()) < peakMa * STEADY_CURRENT_RATIO) {
      state.isOn = false;
      toggleTimer.cancel();
      return setFrequency(waveform.frequencyHz);
    }
    if (isAudible && !state.isOn) measurePeriod();
    state.isOn = isAudible;
    if (isAudible && current.getMeanMa() < 0) reverseTimer.schedule(part.getTimeUs() + 1e6 / MIN_TONE_HZ);
    if (!toggleTimer.isScheduled()) setFrequency(isAudible && current.getMeanMa() > 0 ? STEADY_PITCH_HZ : 0);
  }

  part.watchPins(['positive', 'negative'], updateFrequency);
  return { getOutputs: () => ({ frequencyHz: state.frequencyHz }) };
}

export const BUZZER = definePart({
  idPrefix: 'buzzer',
  category: 'actuators',
  searchTerms: ['piezo', 'KY-006', 'KY-012'],
  geometry: {
    width: 50,
    height: 70,
    body: { x: 1, y: 1, width: 48, height: 48 },
    pins: createPinRow(20, 60, { positive: 'positive', negative: 'negative' }),
    anchors: { toneIcon: { x: 25, y: 25 } },
  },
  outputs: { frequencyHz: { kind: 'number', unit: 'Hz', sound: 'tone' } },
  elements: [{ kind: 'resistor', fromPin: 'positive', toPin: 'negative', resistanceOhms: 1000 }],
  timerPins: [3, 11],
  connections: { positive: { to: 'output' }, negative: { to: 'ground' } },
  createBehavior: createBuzzerBehavior,
});
