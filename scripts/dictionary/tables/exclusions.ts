import { splitWords } from './parseTable';

/** Any word that contains one of these is excluded. */
export const EXCLUDED_WORD_PATTERN =
  /fuck|(?<!mi)shit(?![ae])|^cunt|nigger(?<!snigger)|whore|^bitch|^slut|^porn|^wank(?!el)|masturbat|^sodom[iy]|^piss|^goddam|^p?a?edophil|^pa?ederast|(ass|arse)hole|^negr(o|ess)/;

/** Slurs and obscenities. Their inflections are excluded with them. */
export const EXCLUDED_LEMMAS = splitWords(`
  abo arse badass bastard bimbo blackamoor bunghole jewess sheeny blowjob bohunk bollock bollocks boner boong bugger
  buggery chinaman chinamen chinky clit cocksucker coolie cooly coon coprophilia crap crapper crappy
  cum cunnilingus dago darkey darkie darky dick dicks dickhead dildo dominatrix fag faggot fagot faggy
  fellatio golliwog gollywog gook greaseball gyp halfbreed homo honkie honky injun jap jigaboo jism
  kaffir kafir kike kraut lesbo milf mong mongoloid mulatto nigga niggaz nookie nooky nympho
  octoroon paki pecker piccaninny pickaninny polack poofter poon poontang quadroon quim redskin
  retard retarded sambo scumbag shiksa smartass spastic spaz spic squaw titty tosser tranny
  tribadism turd twat twink wetback whitey wog wop yid zoophilia
`);

/** Names in stories and history books that are spelled like an excluded word. Never suggested. */
export const EXEMPT_NAMES = ['Dick', 'Negro'];

/** Words that a book may use, so they can be looked up, but that are never offered to a child. */
export const UNSUGGESTED_LEMMAS = splitWords(`
  abortion booby brothel chink cocaine condom copulate cripple crotch damn dammit douche dyke
  ejaculate erection fanny fart fetish fornicate genital gypsy hell heroin hussy jackass midget
  molest moron pervert pimp prick prostitute prostitution pubic queer scrotum shag sissy sperm
  bawdy booty commie fatso gringo greaser hooter limey mick nance perv putz quickie redneck reefer
  shylock transvestite stripper suicide testicle vaginal virgin virginity willy
`);
