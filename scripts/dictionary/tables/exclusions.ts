import { splitWords } from './parseTable';

/** Any word that contains one of these is excluded. */
export const EXCLUDED_WORD_PATTERN =
  /fuck|(?<!mi)shit(?![ae])|^cunt|nigger(?<!snigger)|whore|^bitch|^slut|^porn|^wank(?!el)|masturbat|^sodom[iy]|^piss|^goddam|^p?a?edophil|^pa?ederast|(ass|arse)hole|^negr(o|ess)/;

/** Slurs and obscenities. Their inflections are excluded with them. */
export const EXCLUDED_LEMMAS = splitWords(`
  abo arse badass bastard bimbo blackamoor blowjob bohunk bollock bollocks boner boong bugger
  buggery bunghole chinaman chinamen chinky clit cocksucker coolie cooly coon coprophilia crap
  crapper crappy cum cunnilingus dago darkey darkie darky dick dickhead dicks dildo dominatrix fag
  faggot faggy fagot fellatio golliwog gollywog gook greaseball gyp halfbreed homo honkie honky
  injun jap jewess jigaboo jism kaffir kafir kike kraut lesbo milf mong mongoloid mulatto nigga
  niggaz nookie nooky nympho octoroon paki pecker piccaninny pickaninny polack poofter poon poontang
  quadroon quim redskin retard retarded sambo scumbag sheeny shiksa smartass spastic spaz spic squaw
  titty tosser tranny tribadism turd twat twink wetback whitey wog wop yid zoophilia
`);

/** Names in stories and history books that are spelled like an excluded word. Never suggested. */
export const EXEMPT_NAMES = ['Dick', 'Negro'];

/** Words that a book may use, so they can be looked up, but that are never offered to a child. */
export const UNSUGGESTED_LEMMAS = splitWords(`
  abortion bawdy booby booty brothel chink cocaine commie condom copulate cripple crotch dammit damn
  douche dyke ejaculate erection fanny fart fatso fetish fornicate genital greaser gringo gypsy hell
  heroin hooter hussy jackass limey mick midget molest moron nance perv pervert pimp prick
  prostitute prostitution pubic putz queer quickie redneck reefer scrotum shag shylock sissy sperm
  stripper suicide testicle transvestite vaginal virgin virginity willy
`);
