import { MINUTE_MS, type StateCode, type WarningLevel } from '@southerly/core'
import type { FireInput, ScenarioFire } from '../scenario'

type Sample = Omit<FireInput, 'key'>
type Site = [state: StateCode, locality: string, lat: number, lon: number, areaRadiusKm?: number]

const REISSUE_INTERVAL_MINUTES: Record<WarningLevel, number> = {
  emergency: 20,
  watchAndAct: 40,
  advice: 90,
  none: 150,
}
/** Staggers the re-issues, so that the samples have different ages. */
const STAGGER_MINUTES = 17

const INSTRUCTIONS: Record<WarningLevel, string[]> = {
  emergency: [
    'Lives and homes are in danger. Go now if your route is clear.',
    'If you cannot get out, shelter in a solid building, in a room with two exits.',
  ],
  watchAndAct: [
    'Conditions are changing. Put your bushfire plan into action.',
    'Have medicines, pets and phone chargers ready to take with you.',
  ],
  advice: ['Homes are not under threat at present.', 'Check for updates, as this can change.'],
  none: ['Shut windows and doors while smoke is about.', 'Drive slowly, with headlights on.'],
}

function buildSample(kind: Sample['kind'], site: Site, overrides: Partial<Sample> = {}): Sample {
  const [state, locality, lat, lon, areaRadiusKm] = site
  return { kind, warningLevel: 'none', state, locality, lat, lon, areaRadiusKm, ...overrides }
}

function formatMessage(situation: string, level: WarningLevel): string {
  const instructions = INSTRUCTIONS[level].map((instruction) => `- ${instruction}`).join('\n')
  return `${situation}\n\nWhat to do:\n${instructions}\n\nThis is made-up sample data.`
}

function buildWarning(
  warningLevel: WarningLevel,
  site: Site,
  situation: string,
  overrides: Partial<Sample> = {},
): Sample {
  const text = formatMessage(situation, warningLevel)
  return buildSample('warning', site, { warningLevel, text, ...overrides })
}

function buildSmokeNotice(warningLevel: WarningLevel, site: Site, situation: string): Sample {
  return buildSample('smokeNotice', site, { warningLevel, text: formatMessage(situation, 'none') })
}

/** Made-up fires at real localities. The largest are at the origins of the sample smoke plumes. */
const SAMPLES: Sample[] = [
  buildWarning(
    'watchAndAct',
    ['NSW', 'Grose Valley, Blackheath', -33.605, 150.345, 4.5],
    'The fire is burning in steep country below the escarpment and spreading south-east. Embers may reach streets on the eastern side of Blackheath.',
    { hasHole: true },
  ),
  buildWarning(
    'advice',
    ['NSW', 'Megalong Rd, Megalong Valley', -33.77, 150.17, 1.8],
    'Crews and two helicopters are strengthening containment lines west of Megalong Road.',
    { status: 'Being controlled' },
  ),
  buildSample('incident', ['NSW', 'Great Western Hwy, Lawson', -33.722, 150.435]),
  buildSample('plannedBurn', ['NSW', 'Sassafras Gully, Springwood', -33.715, 150.545, 1.2]),
  buildWarning(
    'advice',
    ['NSW', 'Royal National Park, Waterfall', -34.12, 151.03, 1.5],
    'The fire is burning in heath east of the railway line. Walking tracks in the area are closed.',
    { status: 'Being controlled' },
  ),
  buildSample('incident', ['NSW', 'Mona Vale Rd, Terrey Hills', -33.69, 151.22]),
  buildSample('incident', ['NSW', 'Pilliga Forest, Baradine', -30.8, 149.25, 7], {
    warningLevel: 'advice',
  }),
  buildSample('plannedBurn', ['NSW', 'Wollombi Rd, Cessnock', -32.87, 151.29]),

  buildWarning(
    'emergency',
    [
      'VIC',
      'Dargo, Waterford, Castleburn, Cobbannah, Tabberabbera, Bullumwaal',
      -37.52,
      147.36,
      15,
    ],
    'A bushfire south-east of Dargo is out of control and moving quickly towards Tabberabbera. Spot fires are starting well ahead of the main front.',
  ),
  buildWarning(
    'watchAndAct',
    ['VIC', 'Mount Taylor, Clifton Creek, Wuk Wuk', -37.72, 147.56, 9],
    'A wind change this evening may push the Dargo fire towards farmland north of Bairnsdale.',
  ),
  buildSample('incident', ['VIC', '9 km SE of Dargo', -37.51, 147.33], {
    status: 'Not Yet Under Control',
  }),
  buildSmokeNotice(
    'advice',
    ['VIC', 'Sale, Maffra and the Latrobe Valley', -38.1, 146.8, 30],
    'Smoke from the fires in East Gippsland is expected to settle in low areas overnight.',
  ),
  buildWarning(
    'advice',
    ['VIC', 'Warrandyte, Wonga Park', -37.74, 145.22, 3],
    'Firefighters have slowed a scrub fire on the south bank of the Yarra River.',
  ),
  buildSample('incident', ['VIC', 'Mickleham Rd, Greenvale', -37.64, 144.88], { status: 'Safe' }),
  buildSample('plannedBurn', ['VIC', '2 km E of Olinda', -37.85, 145.39], { status: 'Patrolled' }),

  buildWarning(
    'emergency',
    ['WA', 'Morangup and Hoddys Well, near Toodyay', -31.65, 116.38, 7],
    'A bushfire is moving fast in a south-westerly direction. It is not contained, and Toodyay Road is closed.',
  ),
  buildWarning(
    'watchAndAct',
    ['WA', 'Mundaring and Sawyers Valley', -31.895, 116.185, 5],
    'A bushfire north of Great Eastern Highway is spreading west through forest towards homes.',
  ),
  buildWarning(
    'advice',
    ['WA', 'Pickering Brook and Carmel', -32.03, 116.11, 3.5],
    'A bushfire beside Canning Road is contained but not yet controlled.',
  ),
  buildSample('incident', ['WA', 'Gidgegannup', -31.79, 116.2]),
  buildSample('incident', ['WA', 'Whiteman', -31.83, 115.94]),
  buildSample('plannedBurn', ['WA', 'Helena, 12 km south-east of Mundaring', -31.98, 116.27, 2]),
  buildSample('plannedBurn', ['WA', 'Rosa Brook', -33.95, 115.2]),
  buildSmokeNotice(
    'none',
    ['WA', 'Margaret River and Rosa Brook', -33.95, 115.1],
    'Smoke from a burn east of Margaret River may drift across Bussell Highway until morning.',
  ),

  buildWarning(
    'advice',
    ['QLD', 'Mount Nebo and Enoggera Reservoir', -27.42, 152.85, 3],
    'A fire is burning slowly in national park south of Mount Nebo Road.',
  ),
  buildWarning(
    'watchAndAct',
    ['QLD', 'Cypress Gardens (near Millmerran)', -28, 151.05, 6],
    'A large fire is travelling east towards the Gore Highway.',
  ),
  buildSmokeNotice(
    'advice',
    ['QLD', 'Beerwah and Landsborough', -26.84, 152.98, 5],
    'Smoke from a fire in pine plantation is drifting over nearby towns.',
  ),
  buildSample('incident', ['QLD', 'Greenbank', -27.69, 152.98]),
  buildSample('plannedBurn', ['QLD', 'Mareeba', -17.02, 145.45]),

  buildWarning(
    'watchAndAct',
    ['SA', 'Scott Creek, Mount Bold', -35.09, 138.69, 3.5],
    'A scrub fire is burning uphill towards Dorset Vale Road.',
  ),
  buildSample('incident', ['SA', 'One Tree Hill', -34.72, 138.77]),
  buildSample('incident', ['SA', 'Virginia', -34.67, 138.56], { status: 'Complete' }),
  buildSample('plannedBurn', ['SA', 'Parndana', -35.79, 137.26]),

  buildWarning(
    'advice',
    ['TAS', 'Collinsvale and Glenlusk', -42.84, 147.18, 2.5],
    'A bushfire is burning on the northern slopes of the Wellington Range.',
  ),
  buildSmokeNotice(
    'none',
    ['TAS', 'New Norfolk and Lachlan', -42.79, 147.06],
    'Smoke from the Collinsvale fire is moving up the Derwent Valley.',
  ),
  buildSample('incident', ['TAS', 'Myrtle Forest Road, Collinsvale', -42.85, 147.17]),
  buildSample('plannedBurn', ['TAS', 'Trevallyn', -41.45, 147.08, 0.8]),

  buildWarning(
    'watchAndAct',
    ['NT', 'Kakadu Highway, Pine Creek', -13.66, 132.02, 14],
    'A fire with a front of several kilometres is crossing savanna north-east of Pine Creek.',
  ),
  buildWarning(
    'advice',
    ['NT', 'Gorge Road, Katherine', -14.39, 132.36, 4],
    'Crews are back-burning along Gorge Road.',
  ),
  buildSample('incident', ['NT', 'Howard Springs', -12.49, 131.04]),
  buildSample('plannedBurn', ['NT', 'Berry Springs', -12.7, 131]),

  buildWarning(
    'advice',
    ['ACT', 'Bullen Range, west of Kambah', -35.39, 148.99, 2.5],
    'Remote-area crews are working on a fire that lightning started west of the Murrumbidgee River.',
  ),
  buildSample('incident', ['ACT', 'Majura', -35.24, 149.2]),
  buildSample('plannedBurn', ['ACT', 'Black Mountain', -35.27, 149.09]),
]

/** Lists the sample fires at `now`. Each is re-issued periodically with unchanged content. */
export function listSampleFires(now: Date): ScenarioFire[] {
  return SAMPLES.map((sample, index) => {
    const intervalMs = REISSUE_INTERVAL_MINUTES[sample.warningLevel] * MINUTE_MS
    const offsetMs = index * STAGGER_MINUTES * MINUTE_MS
    const revision = Math.floor((now.getTime() - offsetMs) / intervalMs)
    const updatedAt = new Date(revision * intervalMs + offsetMs)
    return { ...sample, key: `sample ${sample.locality}`, revision, updatedAt }
  })
}
