import diagnosticsEn from '../../locales/en/diagnostics.json';
import circuitEn from '../../locales/en/circuit.json';
import circuitFileEn from '../../locales/en/circuit-file.json';
import syntaxEn from '../../locales/en/syntax.json';
import compilerEn from '../../locales/en/compiler.json';
import runtimeEn from '../../locales/en/runtime.json';
import libraryEn from '../../locales/en/library.json';
import simulationEn from '../../locales/en/simulation.json';
import blocksEn from '../../locales/en/blocks.json';
import gradingEn from '../../locales/en/grading.json';
import robotEn from '../../locales/en/robot.json';
import diagnosticsEs from '../../locales/es/diagnostics.json';
import circuitEs from '../../locales/es/circuit.json';
import circuitFileEs from '../../locales/es/circuit-file.json';
import syntaxEs from '../../locales/es/syntax.json';
import compilerEs from '../../locales/es/compiler.json';
import runtimeEs from '../../locales/es/runtime.json';
import libraryEs from '../../locales/es/library.json';
import simulationEs from '../../locales/es/simulation.json';
import blocksEs from '../../locales/es/blocks.json';
import gradingEs from '../../locales/es/grading.json';
import robotEs from '../../locales/es/robot.json';

/** The engine's i18next resources, by locale and namespace. */
export const ENGINE_MESSAGES = {
  en: {
    diagnostics: diagnosticsEn,
    circuit: circuitEn,
    circuitFile: circuitFileEn,
    syntax: syntaxEn,
    compiler: compilerEn,
    runtime: runtimeEn,
    library: libraryEn,
    simulation: simulationEn,
    blocks: blocksEn,
    grading: gradingEn,
    robot: robotEn,
  },
  es: {
    diagnostics: diagnosticsEs,
    circuit: circuitEs,
    circuitFile: circuitFileEs,
    syntax: syntaxEs,
    compiler: compilerEs,
    runtime: runtimeEs,
    library: libraryEs,
    simulation: simulationEs,
    blocks: blocksEs,
    grading: gradingEs,
    robot: robotEs,
  },
};
