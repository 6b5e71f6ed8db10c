"""Builds the bundled holiday lists from the holidays package. See src/assets/data/README.md."""

import json
import re
import unicodedata
from datetime import date
from importlib.metadata import distribution
from itertools import pairwise
from pathlib import Path
from string import ascii_lowercase, digits
from textwrap import shorten

import holidays
from holidays.registry import COUNTRIES

EPOCH = date(2020, 1, 1)  # The same as in src/core/holidays/data.ts.
LINE_LIMIT = 120  # The longest name that a backup takes.
# The package's Hindu calendar ends here, and part of Nepal's sooner. Later years lack those days.
LAST_YEAR = 2035
LAST_FULL_YEAR = {"NP": 2032}
# The package lacks Bangladesh's Hindu and Buddhist holidays. A list that looks whole and isn't
# would give wrong targets, so the country gets none.
NOT_COVERED = {"BD"}
# The package computes these festivals for the years after its release, and doesn't say so. A
# government may announce another day.
LAST_ANNOUNCED_YEAR = 2026
COMPUTED_FESTIVAL = re.compile(r"\b(Deepavali|Di[vw]ali|Holi|Thaipusam)\b")

# Swedish law treats its three "de facto" eves as public holidays.
PUBLIC_CATEGORIES = {"public", "de_facto"}
# Offices there close on the general holidays, which the package files as optional. Its public days
# are only the legal minimum among them.
CLOSES_ON_OPTIONAL_DAYS = {"HK", "MO"}
NOT_OFFERED = {"armed_forces", "half_day", "school", "unofficial", "workday"}
# Employers in these states must give the state's own day, which the package leaves out.
MISSING_DAYS = {
    "IN-KA": [(11, 1, "Karnataka Rajyotsava")],
    "IN-TS": [(6, 2, "Telangana Formation Day")],
}
# Half days in other categories, and Sweden's 52 Sundays.
NOT_A_DAY_OFF = re.compile(r"\((from \d+pm|afternoon)\)|^Sunday$", re.IGNORECASE)

NAMES = json.loads(Path("scripts/areaNames.json").read_text("utf-8"))
series = {}


def tidy_name(name):
    plain = re.sub(r" \((substituted from .*|the)\)", "", name).replace("'", "’")
    return shorten(plain, LINE_LIMIT, placeholder="…")


def marked_if_estimated(day, name):
    if day.year <= LAST_ANNOUNCED_YEAR or "estimated" in name or not COMPUTED_FESTIVAL.search(name):
        return name
    return f"{name} (estimated)".replace("(observed) (", "(observed, ")


def days_in(country, region, years, categories):
    """Pairs of a date and its name, in the country's own English where there is one."""
    if not categories:
        return set()
    languages = holidays.country_holidays(country).supported_languages
    english = next((tag for tag in languages if tag.startswith("en_") and tag != "en_US"), "en_US")
    source = holidays.country_holidays(country, region, categories=categories, language=english)
    # One wording everywhere lets the app put a holiday and its substitute under one tick.
    source.observed_label = "%s (observed)"
    source.observed_estimated_label = "%s (observed, estimated)"
    for year in range(years[0], years[1] + 1):
        source.get(date(year, 1, 1))  # Looking up a date fills in its year.
    return {
        (day, tidy_name(marked_if_estimated(day, name)))
        for day in source
        for name in source.get_list(day)
        if not NOT_A_DAY_OFF.search(name)
    }


def base36(number):
    rest, digit = divmod(number, 36)
    return (base36(rest) if rest else "") + (digits + ascii_lowercase)[digit]


def series_index(dates):
    """Where the dates are in `series`, which holds equal lists once."""
    gaps = " ".join(base36((day - before).days) for before, day in pairwise([EPOCH, *dates]))
    return series.setdefault(gaps, len(series))


def by_name(days):
    dates = {}
    for day, name in sorted(days):
        dates.setdefault(name, []).append(day)
    return {name: series_index(own) for name, own in dates.items()}


def lists_of(country, region, years):
    if country in CLOSES_ON_OPTIONAL_DAYS:
        return {"public": by_name(days_in(country, region, years, {"optional"})), "optional": {}}

    categories = set(holidays.country_holidays(country).supported_categories) - NOT_OFFERED
    offered = days_in(country, region, years, categories)
    # Few employers observe a US state's own days, so only the federal ones count as public.
    public_region = None if country == "US" else region
    public = days_in(country, public_region, years, categories & PUBLIC_CATEGORIES)
    for month, day, name in MISSING_DAYS.get(f"{country}-{region}", []):
        public |= {(date(year, month, day), name) for year in range(years[0], years[1] + 1)}
    taken = {day for day, _ in public}
    optional = {(day, name) for day, name in offered if day not in taken}
    return {"public": by_name(public), "optional": by_name(optional)}


def names_of(key, names):
    english = [NAMES["englishNames"][key]] if key in NAMES["englishNames"] else []
    first, *others = dict.fromkeys(map(tidy_name, english + names))
    return {"name": first, "aliases": others}


def region_code(region):
    """A few regions have only a name, and a backup takes only capitals, digits and hyphens."""
    plain = unicodedata.normalize("NFD", region).encode("ascii", "ignore").decode()
    return plain.upper().replace(" ", "-")


def differences(own, national):
    return {name: own.get(name) for name in own | national if own.get(name) != national.get(name)}


def without_empty(fields):
    return {key: value for key, value in fields.items() if value}


def country_of(code, class_name):
    source = getattr(holidays, class_name)()
    name = re.match(r"(.*) holidays", source.__doc__)[1]
    country_names = names_of(code, [name, *NAMES["countryAliases"].get(code, [])])
    if code in NOT_COVERED:
        return {**without_empty(country_names), "regions": {}}

    last_year = min(source.end_year, LAST_FULL_YEAR.get(code, LAST_YEAR))
    years = [max(source.start_year, EPOCH.year), last_year]
    national = lists_of(code, None, years)

    regions = {}
    for region, aliases in source.get_subdivision_aliases().items():
        own = lists_of(code, region, years)
        names = [alias for alias in aliases if not alias.isupper()] or [region]
        changes = {kind: differences(own[kind], national[kind]) for kind in national}
        regions[region_code(region)] = without_empty(names_of(f"{code}-{region}", names) | changes)
    regions_differ = any(kind in region for region in regions.values() for kind in national)

    return {
        **without_empty(country_names | national),
        "years": years,
        "regions": regions if regions_differ else {},
    }


countries = {code: country_of(code, class_name) for class_name, code, *_ in COUNTRIES.values()}
offered = {code: each for code, each in countries.items() if "public" in each or code in NOT_COVERED}
data = {"countries": offered, "series": list(series)}

folder = Path("src/assets/data")
text = json.dumps(data, ensure_ascii=False, separators=(",", ":"))
(folder / "holidays.json").write_text(text, "utf-8")
licence = distribution("holidays").read_text("licenses/LICENSE")
(folder / "holidays.LICENSE.txt").write_text(licence, "utf-8")
