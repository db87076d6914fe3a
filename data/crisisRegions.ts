import type { CrisisRegion } from "@/domain/crisis/crisisRegion";

const ALWAYS = "Open at any hour";

export const HELPLINE_DIRECTORY = "findahelpline.com";

/** They often work from a mobile, but not everywhere. */
export const COMMON_EMERGENCY_NUMBERS = ["112", "911"];

/** By name. A person checks every row before each release: see docs/releasing.md. */
export const CRISIS_REGIONS: CrisisRegion[] = [
    {
        code: "AU",
        name: "Australia",
        emergency: "000",
        lines: [
            {
                name: "Lifeline",
                note: ALWAYS,
                call: "13 11 14",
                text: { number: "0477 13 11 14" },
            },
        ],
    },
    {
        code: "AT",
        name: "Austria",
        emergency: "112",
        otherEmergency: [{ service: "Ambulance", number: "144" }],
        lines: [{ name: "Telefonseelsorge", note: ALWAYS, call: "142" }],
    },
    {
        code: "BE",
        name: "Belgium",
        emergency: "112",
        lines: [
            { name: "Zelfmoordlijn", note: "In Dutch", call: "1813" },
            {
                name: "Centre de Prévention du Suicide",
                note: "In French, at any hour",
                call: "0800 32 123",
            },
        ],
    },
    {
        code: "BR",
        name: "Brazil",
        emergency: "192",
        otherEmergency: [{ service: "Police", number: "190" }],
        lines: [{ name: "CVV", note: ALWAYS, call: "188" }],
    },
    {
        code: "CA",
        name: "Canada",
        emergency: "911",
        lines: [
            {
                name: "9-8-8 Suicide Crisis Helpline",
                note: ALWAYS,
                call: "988",
                text: { number: "988" },
            },
        ],
    },
    {
        code: "FI",
        name: "Finland",
        emergency: "112",
        lines: [
            {
                name: "MIELI Crisis Helpline",
                note: "In Finnish, at any hour",
                call: "09 2525 0111",
            },
        ],
    },
    {
        code: "FR",
        name: "France",
        emergency: "112",
        otherEmergency: [{ service: "Ambulance", number: "15" }],
        lines: [
            {
                name: "3114 suicide prevention line",
                note: ALWAYS,
                call: "3114",
            },
        ],
    },
    {
        code: "DE",
        name: "Germany",
        emergency: "112",
        lines: [
            { name: "TelefonSeelsorge", note: ALWAYS, call: "0800 111 0 111" },
        ],
    },
    {
        code: "IN",
        name: "India",
        emergency: "112",
        lines: [{ name: "Tele MANAS", note: ALWAYS, call: "14416" }],
    },
    {
        code: "IE",
        name: "Ireland",
        emergency: "112",
        lines: [
            {
                name: "Pieta",
                note: ALWAYS,
                call: "1800 247 247",
                text: { number: "51444", keyword: "HELP" },
            },
        ],
    },
    {
        code: "IT",
        name: "Italy",
        emergency: "112",
        lines: [
            {
                name: "Telefono Amico",
                note: "From 10:00 to midnight only",
                call: "02 2327 2327",
            },
        ],
    },
    {
        code: "JP",
        name: "Japan",
        emergency: "119",
        otherEmergency: [{ service: "Police", number: "110" }],
        lines: [
            { name: "Yorisoi Hotline", note: ALWAYS, call: "0120 279 338" },
            {
                name: "Yorisoi Hotline for Iwate, Miyagi and Fukushima",
                note: ALWAYS,
                call: "0120 279 226",
            },
        ],
    },
    {
        code: "MX",
        name: "Mexico",
        emergency: "911",
        lines: [
            { name: "Línea de la Vida", note: ALWAYS, call: "800 911 2000" },
        ],
    },
    {
        code: "NL",
        name: "the Netherlands",
        otherNames: ["Holland"],
        emergency: "112",
        lines: [
            {
                name: "113 Zelfmoordpreventie",
                note: "Open at any hour, also on 0800 0113",
                call: "113",
            },
        ],
    },
    {
        code: "NZ",
        name: "New Zealand",
        emergency: "111",
        lines: [
            {
                name: "1737 Need to talk?",
                note: ALWAYS,
                call: "1737",
                text: { number: "1737" },
            },
        ],
    },
    {
        code: "NO",
        name: "Norway",
        emergency: "113",
        otherEmergency: [{ service: "Police", number: "112" }],
        lines: [
            {
                name: "Mental Helse Hjelpetelefonen",
                note: ALWAYS,
                call: "116 123",
            },
        ],
    },
    {
        code: "PH",
        name: "the Philippines",
        emergency: "911",
        lines: [
            {
                name: "NCMH Crisis Hotline",
                note: "Open at any hour, also on 1553",
                call: "0917 899 8727",
            },
        ],
    },
    {
        code: "PT",
        name: "Portugal",
        emergency: "112",
        lines: [
            {
                name: "Linha Nacional de Prevenção do Suicídio",
                note: ALWAYS,
                call: "1411",
            },
        ],
    },
    {
        code: "SG",
        name: "Singapore",
        emergency: "995",
        otherEmergency: [{ service: "Police", number: "999" }],
        lines: [
            {
                name: "Samaritans of Singapore",
                note: "Open at any hour, also on WhatsApp at 9151 1767",
                call: "1767",
            },
        ],
    },
    {
        code: "ZA",
        name: "South Africa",
        emergency: "112",
        otherEmergency: [
            { service: "Ambulance", number: "10177" },
            { service: "Police", number: "10111" },
        ],
        lines: [{ name: "SADAG", note: ALWAYS, call: "0800 456 789" }],
    },
    {
        code: "KR",
        name: "South Korea",
        emergency: "119",
        otherEmergency: [{ service: "Police", number: "112" }],
        lines: [{ name: "Suicide prevention line", note: ALWAYS, call: "109" }],
    },
    {
        code: "ES",
        name: "Spain",
        emergency: "112",
        lines: [{ name: "Línea 024", note: ALWAYS, call: "024" }],
    },
    {
        code: "SE",
        name: "Sweden",
        emergency: "112",
        lines: [{ name: "Mind Självmordslinjen", note: ALWAYS, call: "90101" }],
    },
    {
        code: "CH",
        name: "Switzerland",
        emergency: "112",
        otherEmergency: [{ service: "Ambulance", number: "144" }],
        lines: [{ name: "Tel 143", note: "Open day and night", call: "143" }],
    },
    {
        code: "GB",
        name: "the United Kingdom",
        otherNames: [
            "UK",
            "Great Britain",
            "England",
            "Scotland",
            "Wales",
            "Northern Ireland",
        ],
        emergency: "999",
        lines: [
            { name: "Samaritans", note: ALWAYS, call: "116 123" },
            {
                name: "Shout",
                note: "By text, at any hour",
                text: { number: "85258", keyword: "SHOUT" },
            },
        ],
    },
    {
        code: "US",
        name: "the United States",
        otherNames: ["USA", "America"],
        emergency: "911",
        lines: [
            {
                name: "988 Suicide & Crisis Lifeline",
                note: ALWAYS,
                call: "988",
                text: { number: "988" },
            },
        ],
    },
];
