"""Scores the configured extractor: the model if MODEL_BASE_URL is set, and the rules otherwise."""

import argparse
import asyncio
from collections.abc import Sequence
from pathlib import Path

from evaluation.cases import load_cases, split_cases
from evaluation.report import CaseResult, compute_figures, describe_errors, run_case
from kithnote.config import ModelSettings
from kithnote.gateways import create_extractor

DEFAULT_CASES_PATH = Path(__file__).with_name("caregiver-dev.jsonl")


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m evaluation", description=__doc__)
    parser.add_argument("cases_path", nargs="?", type=Path, default=DEFAULT_CASES_PATH)
    parser.add_argument("--errors", action="store_true", help="list the tuning cases' errors")
    return parser.parse_args()


def print_errors(results: Sequence[CaseResult]) -> None:
    for result in results:
        if errors := describe_errors(result):
            print(f"{result.case.id}: {result.case.text}", *errors, sep="\n  ")


def print_figures(title: str, results: Sequence[CaseResult]) -> None:
    if results:
        print(f"\n{title}: {len(results)} messages")
        for name, figure in compute_figures(results).items():
            print(f"  {name:<20}{figure}")


async def main() -> None:
    arguments = parse_arguments()
    extractor = create_extractor(ModelSettings())
    tuning_cases, held_out_cases = split_cases(load_cases(arguments.cases_path))
    print(type(extractor).__name__)
    tuning_results = [await run_case(extractor, case) for case in tuning_cases]
    if arguments.errors:
        print_errors(tuning_results)
    print_figures("Tuning cases", tuning_results)
    print_figures("Held-out cases", [await run_case(extractor, case) for case in held_out_cases])


asyncio.run(main())
