// `npm run generate:api` writes this file from server/files/techniques.py.

export const SERVER_TECHNIQUE_RULES = {
  "brainstorm": {
    "canCollaborate": true,
    "maxEntryLength": 2000,
    "hasTurns": false,
    "sharedRoundKinds": [
      "timer",
      "silent",
      "vote"
    ],
    "sections": [
      null
    ],
    "parentSections": {},
    "relatedSections": {}
  },
  "sixHats": {
    "canCollaborate": true,
    "maxEntryLength": 2000,
    "hasTurns": false,
    "sharedRoundKinds": [
      "timer",
      "silent"
    ],
    "sections": [
      "white",
      "red",
      "yellow",
      "black",
      "green",
      "blue"
    ],
    "parentSections": {},
    "relatedSections": {}
  },
  "corpse": {
    "canCollaborate": true,
    "maxEntryLength": 200,
    "hasTurns": true,
    "sharedRoundKinds": [
      "timer"
    ],
    "sections": [
      null
    ],
    "parentSections": {},
    "relatedSections": {}
  },
  "text": {
    "canCollaborate": false,
    "maxEntryLength": 2000,
    "hasTurns": false,
    "sharedRoundKinds": [],
    "sections": [],
    "parentSections": {},
    "relatedSections": {}
  },
  "randomWords": {
    "canCollaborate": false,
    "maxEntryLength": 2000,
    "hasTurns": false,
    "sharedRoundKinds": [],
    "sections": [
      null
    ],
    "parentSections": {},
    "relatedSections": {}
  },
  "forced": {
    "canCollaborate": false,
    "maxEntryLength": 2000,
    "hasTurns": false,
    "sharedRoundKinds": [],
    "sections": [
      "word",
      "link",
      "solution"
    ],
    "parentSections": {
      "link": "word"
    },
    "relatedSections": {
      "link": "word"
    }
  },
  "attributes": {
    "canCollaborate": false,
    "maxEntryLength": 2000,
    "hasTurns": false,
    "sharedRoundKinds": [],
    "sections": [
      "part",
      "improvement"
    ],
    "parentSections": {
      "improvement": "part"
    },
    "relatedSections": {}
  },
  "qa": {
    "canCollaborate": true,
    "maxEntryLength": 2000,
    "hasTurns": false,
    "sharedRoundKinds": [
      "timer",
      "silent"
    ],
    "sections": [
      "question",
      "answer"
    ],
    "parentSections": {
      "answer": "question"
    },
    "relatedSections": {}
  },
  "transformation": {
    "canCollaborate": false,
    "maxEntryLength": 2000,
    "hasTurns": false,
    "sharedRoundKinds": [],
    "sections": [
      "start",
      "end",
      "stage"
    ],
    "parentSections": {},
    "relatedSections": {}
  },
  "scamper": {
    "canCollaborate": true,
    "maxEntryLength": 2000,
    "hasTurns": false,
    "sharedRoundKinds": [
      "timer",
      "silent"
    ],
    "sections": [
      "S",
      "C",
      "A",
      "M",
      "P",
      "E",
      "R"
    ],
    "parentSections": {},
    "relatedSections": {}
  }
} as const;
