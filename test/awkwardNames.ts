/** Names that mean something to CSV, a spreadsheet, HTML, String.replace or a file system. */
export const AWKWARD_NAMES = ['Leaves, "dry"', '=1+1', '<b>Straw</b>', '$&', 'Bin 1/2', 'Café 🪱'];
