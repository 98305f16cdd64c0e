import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { checkFileNames, SOURCE_NAME_PATTERN } from '../records';
import { createSketchZip, createZip, readZipFiles, selectSketchFiles } from '.';

const SKETCH = '#include <Motor.h>\n#include <Servo.h>\nvoid setup() {}';

const createFiles = (...names: string[]) =>
  names.map((name) => ({ name, text: /(Robot|Demo|test)\.ino|main\.cpp/.test(name) ? SKETCH : '' }));

describe('readZipFiles', () => {
  it('reads the archives of Windows and macOS alike', () => {
    const names = [
      'Robot\\src\\a.h',
      './Robot/Cafe\u0301.h',
      '__MACOSX/Robot/._a.h',
      'Robot/.git/b.h',
      '../c.h',
      'Robot/photo.png',
    ];
    expect(readZipFiles(createZip(createFiles(...names)), SOURCE_NAME_PATTERN)).toEqual({
      files: createFiles('Robot/src/a.h', 'Robot/Café.h'),
    });
  });

  it('refuses too much code, and ignores the size of other files', () => {
    const data = new Uint8Array(2_000_001);
    expect(readZipFiles(zipSync({ 'a.h': data }), SOURCE_NAME_PATTERN)).toMatchObject({
      fault: { messageKey: 'circuitFile:zipContentTooLarge' },
    });
    expect(readZipFiles(zipSync({ 'a.png': data }), SOURCE_NAME_PATTERN)).toEqual({ files: [] });
  });

  it.each([0, 40])('refuses an archive that is cut to %i bytes', (length) => {
    const bytes = createZip(createFiles('Robot.ino')).slice(0, length);
    expect(readZipFiles(bytes, SOURCE_NAME_PATTERN)).toEqual({ fault: { messageKey: 'circuitFile:invalidZip' } });
  });
});

describe('selectSketchFiles', () => {
  const selectFiles = (names: string) =>
    selectSketchFiles(createFiles(...names.split(' ')), (name) => name === 'Servo.h');

  it.each([
    ['picked files', 'Arm.ino Robot.ino a.h', 'Robot.ino', 'Arm.ino a.h'],
    [
      'a parent directory',
      'work/Robot/Robot.ino work/Robot/src/a.h work/Robot/build/b.cpp',
      'work/Robot/Robot.ino',
      'src/a.h',
    ],
    ['a sketch named test', 'test/test.ino test/a.h', 'test/test.ino', 'a.h'],
    [
      'a sketchbook',
      'Robot/Robot.ino libraries/Motor/Motor.h libraries/Motor/utility/a.cpp libraries/Motor/examples/Demo/Demo.ino libraries/Servo/src/Servo.h libraries/Unused/Unused.h',
      'Robot/Robot.ino',
      'Motor.h utility/a.cpp',
    ],
    ['a PlatformIO project', 'robot/src/main.cpp robot/lib/Motor/Motor.h', 'robot/src/main.cpp', 'Motor.h'],
    [
      'a library',
      'Motor-main/src/Motor.h Motor-main/src/Motor.cpp Motor-main/test/a.cpp Motor-main/examples/Demo/Demo.ino Motor-main/examples/Demo/b.h Motor-main/examples/Turn/Turn.ino',
      'Motor-main/examples/Demo/Demo.ino',
      'Motor.cpp Motor.h b.h',
    ],
  ])('finds the sketch of %s', (_name, names, mainName, expectedNames) => {
    expect(selectFiles(names)).toMatchObject({
      main: { name: mainName },
      files: createFiles(...expectedNames.split(' ')),
    });
  });

  it('separates a library from its example', () => {
    expect(selectFiles('Motor/Motor.h Motor/examples/Demo/Demo.ino Motor/examples/Demo/b.h')).toMatchObject({
      supportFiles: createFiles('Motor.h'),
    });
  });

  it('refuses to choose among several sketches', () => {
    expect(selectFiles('Robot/Robot.ino Demo/Demo.ino')).toMatchObject({
      fault: { params: { names: 'Demo.ino, Robot.ino' } },
    });
  });
});

it('exports a sketch directory whose includes the Arduino IDE resolves', () => {
  const files = [
    { name: 'src/Motor.h', text: '#include "pins.h" // all' },
    ...createFiles('pins.h', 'robot.ino', 'utility/a.cpp'),
  ];
  expect(readZipFiles(createSketchZip('Robot', SKETCH, files), SOURCE_NAME_PATTERN)).toEqual({
    files: [
      { name: 'Robot_main/Robot_main.ino', text: SKETCH.replace('<Motor.h>', '"src/Motor.h"') },
      { name: 'Robot_main/src/Motor.h', text: '#include "../pins.h" // all' },
      ...createFiles('Robot_main/pins.h', 'Robot_main/robot.ino', 'Robot_main/src/lib/utility/a.cpp'),
    ],
  });
});

it.each([
  [['src/Motor.h', 'Mi función.ino'], undefined],
  [['../a.h'], 'circuitFile:invalidFileName'],
  [['/a.h'], 'circuitFile:invalidFileName'],
  [['a".h'], 'circuitFile:invalidFileName'],
  [['aux.h'], 'circuitFile:invalidFileName'],
  [['notes.txt'], 'circuitFile:unknownFileExtension'],
  [['a.h', 'A.h'], 'circuitFile:duplicateFileName'],
  [Array.from({ length: 100 }, (_, index) => `${index}.h`), 'syntax:tooManyFiles'],
])('checks file names, case %#', (names, messageKey) => {
  expect(checkFileNames(names)?.messageKey).toBe(messageKey);
});
