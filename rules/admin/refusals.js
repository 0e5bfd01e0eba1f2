import {refusal} from '../refusals.js';

export const adminRefusals = {
  staleEdit: refusal(
    409,
    'stale_edit',
    'Someone else saved changes while you were editing',
  ),
  isCurator: refusal(
    409,
    'is_curator',
    'This address belongs to a curator, who cannot also be staff',
  ),
  worksElsewhere: refusal(
    409,
    'works_elsewhere',
    'This person is staff at another place. Open them under Staff to move them',
  ),
  isTraveler: refusal(
    409,
    'is_traveler',
    "This address has a traveler's account. Confirm to turn it into a staff account",
  ),
};

export const adminProblems = {
  refTaken: 'This reference is already in use',
  noPlace: 'Choose a place',
  unknownPlace: 'There is no such place',
  programStays: 'A program cannot move to another place',
  unreadableTime: 'Enter times like 10:00, 930 or 9pm',
  noWeeks: 'Pick the weeks for each weekday',
};
