// Statements that both a guide and another screen make.

export const PUBLISHED_ADVICE = 'Published advice runs from about 25 to 50.';
export const FEEDING_LIMIT = 'Worms eat at most about half their weight a day';
