import { splitWords } from './parseTable';

/** Words that SCOWL lacks and that CMUdict has, or that are built from a known stem. */
export const ADDITIONAL_WORDS = splitWords(`
  ain't aren't can't could've couldn't didn't doesn't don't hadn't hasn't haven't he'd he'll he's
  here's how'd how's I I'd I'll I'm I've isn't it'd it'll it's let's ma'am might've must've mustn't
  ne'er needn't o'clock o'er shan't she'd she'll she's should've shouldn't that'd that'll that's
  there'd there'll there's they'd they'll they're they've wasn't we'd we'll we're we've weren't
  what'll what's when's where'd where's who'd who'll who's who've why'd won't would've wouldn't
  y'all you'd you'll you're you've

  adios admin ahold amuck archeological archeology auld bam bangers bot bots cabbie caddy
  cheerleading co cometh crawfish curiouser dishwashing doggie donuts doo droid droids dum dwarves
  etcetera gangly girlie goodie grandad grandads hee hon hotdog hotdogs hotline houseguest
  hoverboard intro jalapeno jello kiddy offline onwards op pinata pinatas plink pre pushup pushups
  raccoons rainforest rainforests shorn snuck starship starships teensy tock unbox wipeout zeroes

  bathtime birdbath birdcage birdsong cartwheeling dinnertime fairytale fairytales firetruck
  firetrucks handprint handprints hatchling hatchlings lunchbox lunchboxes moonbeam naptime pawprint
  pawprints playdate playdates playdough pussycat rockpool rockpools sandcastle sandcastles
  schoolbag schoolbags seahorse seahorses sleepover sleepovers snacktime snuggly spiderweb
  spiderwebs storytime superpowers treehouse treehouses waterhole waterholes

  besties clownfish digraphs dinos glugged glugging glugs graphemes ichthyosaurs megalodons
  minibeasts plesiosaurs pterosaurs sauropods scootered scootering splished splishing trigraphs
  vroomed vrooming wibbled wibbly yoghurts
`);
