import { splitWords } from './parseTable';

/** Any word that contains one of these is excluded. */
export const EXCLUDED_WORD_PATTERN =
  /fuck|(?<!mi)shit(?![ae])|^cunt|nigger(?<!snigger)|whore|^bitch|^slut|^porn|^wank(?!el)|masturbat|^sodom[iy]|^piss|^goddam|^p?a?edophil|^pa?ederast|(ass|arse)hole|^negr(o|ess)/;

/** Slurs and obscenities. Their inflections are excluded with them. */
export const EXCLUDED_LEMMAS = splitWords(`
  abo arse badass bastard bastardy bimbo blackamoor blackfellow blowjob bohunk bollock bollocks
  boner boong bugger buggery bunghole chinaman chinamen chinky clit cocksucker coolie cooly coon
  coprophilia crap crapper crappy cum cunnilingus dago darkey darkie darky dick dickhead dicks dildo
  dominatrix fag faggot faggy fagot fellatio golliwog gollywog gook greaseball gyp halfbreed homo
  honkie honky injun jap jewess jigaboo jism kaffir kafir kike kraut lesbo milf mong mongoloid
  mulatto nigga niggaz nookie nooky nympho octoroon paki pecker piccaninny pickaninny polack poofter
  poon poontang quadroon quim redskin retard retarded sambo scumbag sheeny shiksa smartass spastic
  spaz spic squaw titty tosser tranny tribadism turd twat twink wetback whitey wog wop yid zoophilia
`);

/** Names in stories and history books that are spelled like an excluded word. Never suggested. */
export const EXEMPT_NAMES = ['Dick', 'Negro'];

/** Words that a book may use, so they can be looked up, but that are never offered to a child. */
export const UNSUGGESTED_LEMMAS = splitWords(`
  abortion aphrodisiac ballsy bawdy booby booty brothel cannabis chink cocaine coloreds coloureds
  commie condom cretin cripple crotch dammit damn dike douche dyke effing erection fanny fart fatso
  floozy foreplay frig gigolo gipsy greaser gringo gypsies gypsy harlot hell heroin herpes hitler
  hooter hos hussy imbecile impotence impotent jackass lewd libido limey lust lustful lynch mammy
  marijuana meth mick midget moron nance nazi orgasmic perv pimp pis poofs prick pubes pubic putz
  queer quickie redneck reefer scrotum shag shylock sissy slag sperm stripper striptease strumpet
  transvestite trollop uterus virgin virginal willy
`);

/** Like `UNSUGGESTED_LEMMAS`, for every word that starts with one of these. */
export const UNSUGGESTED_STEMS = splitWords(`
  bisex castrat circumcis clitor contracept copulat ejaculat erotic fetish fornicat genital gonorrh
  heterosex homosex incest masochis molest pervers pervert phall prostitut sadis seduc suicid
  syphil testic transsex vagin venereal virginit
`);
