import {NameIndex, plainNumber} from '../patients/namesakes.js';

const areBothAndUnequal = (a, b) => Boolean(a && b) && a !== b;

/** Namesakes are two people only if a birth date or a hospital number says so. */
const areTwo = (a, b) =>
  areBothAndUnequal(a.birthDate, b.birthDate) ||
  (!(a.birthDate && b.birthDate) &&
    areBothAndUnequal(
      plainNumber(a.hospitalNumber),
      plainNumber(b.hospitalNumber),
    ));

function wordsFor(twin, shared) {
  const whose = twin.row ? `row ${twin.row}` : `your patient ${twin.name}`;
  return `The same ${shared} as ${whose}${twin.dischargedAt ? ', who is discharged' : ''}.`;
}

/** Parts `read`, which is `[{row, profile}]`, from those that repeat a stored patient or an earlier row. */
export function withoutDuplicates(read, stored) {
  const names = new NameIndex(stored);
  const numbers = new Map(
    stored.map((each) => [plainNumber(each.hospitalNumber), each]),
  );
  const fresh = [];
  const duplicates = [];
  for (const {row, profile} of read) {
    const patient = {...profile, row};
    const number = plainNumber(profile.hospitalNumber);
    const namesake = names
      .namesakesOf(patient)
      .find((other) => !areTwo(patient, other));
    const twin = namesake ?? (number && numbers.get(number));
    if (twin) {
      const message = wordsFor(twin, namesake ? 'name' : 'hospital number');
      // Naming the stored patient also has this answer erased with their record.
      duplicates.push({
        row,
        name: profile.name,
        reason: 'duplicate',
        message,
        patientId: twin.id,
      });
      continue;
    }
    names.add(patient);
    numbers.set(number, patient);
    fresh.push({row, profile});
  }
  return {fresh, duplicates};
}
