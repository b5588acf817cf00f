sources:
  - id: censtatd-wages
    name: [Average daily wages on public sector projects, 公營建築工程工人每日平均工資]
    institution: Census and Statistics Department
    url: https://www.censtatd.gov.hk/en/web_table.html?id=220-20001A
    isRefreshable: true
    groups:
      - name: [Average daily wages, 每日平均工資]
        namePrefix: [Daily wage, 每日工資]
        category: wages_employment
        unit: HK$ per day
        fractionDigitCount: 1
        frequency: monthly
        note:
          - Average for workers on public sector construction projects.
          - 公營建築工程工人的平均工資。
        series:
          - { id: daily-wage-asphalter-road-construction, name: [Asphalter (road construction), 瀝青工（道路建造）] }
          - { id: daily-wage-bamboo-scaffolder, name: [Bamboo scaffolder, 竹棚工] }
          - { id: daily-wage-bar-bender-and-fixer, name: [Bar bender and fixer, 鋼筋屈紮工] }
          - { id: daily-wage-bricklayer, name: [Bricklayer, 砌磚工] }
          - { id: daily-wage-building-services-maintenance-mechanic, name: [Building services maintenance mechanic, 屋宇設備保養技工] }
          - { id: daily-wage-cable-jointer-power, name: [Cable jointer (power), 強電流電纜接駁技工] }
          - { id: daily-wage-carpenter-formwork, name: [Carpenter (formwork), 木模板工] }
          - { id: daily-wage-concretor, name: [Concretor, 混凝土工] }
          - { id: daily-wage-construction-plant-mechanic, name: [Construction plant mechanic, 建造機械技工] }
          - { id: daily-wage-diver, name: [Diver, 潛水員] }
          - { id: daily-wage-drainlayer, name: [Drainlayer, 地渠工] }
          - { id: daily-wage-electrical-fitter-incl-electrician, name: [Electrical fitter (incl. electrician), 電氣裝配工（包括電工）] }
          - { id: daily-wage-fire-services-mechanic, name: [Fire services mechanic, 消防設備技工] }
          - { id: daily-wage-general-welder, name: [General welder, 普通焊接工] }
          - { id: daily-wage-general-workers-and-labourers, name: [General workers and labourers, 普通工人及雜工] }
          - { id: daily-wage-glazier, name: [Glazier, 玻璃工] }
          - { id: daily-wage-joiner, name: [Joiner, 細木工] }
          - { id: daily-wage-leveller, name: [Leveller, 平水工] }
          - { id: daily-wage-lift-and-escalator-mechanic, name: [Lift and escalator mechanic, 升降機及自動梯技工] }
          - { id: daily-wage-marble-worker, name: [Marble worker, 雲石工] }
          - { id: daily-wage-mason, name: [Mason, 砌石工] }
          - { id: daily-wage-mechanical-fitter, name: [Mechanical fitter, 機械打磨裝配工] }
          - { id: daily-wage-metal-worker, name: [Metal worker, 金屬工] }
          - { id: daily-wage-painter-and-decorator, name: [Painter and decorator, 髹漆及裝飾工] }
          - { id: daily-wage-plant-equipment-operator-load-shifting, name: ['Plant & equipment operator (load shifting)', 機械設備操作工（負荷物移動）] }
          - { id: daily-wage-plasterer, name: [Plasterer, 批盪工] }
          - { id: daily-wage-plumber, name: [Plumber, 水喉工] }
          - { id: daily-wage-refrigeration-air-conditioning-ventilation-mechanic, name: [Refrigeration/air-conditioning/ventilation mechanic, 空調製冷設備技工] }
          - { id: daily-wage-rigger-metal-formwork-erector, name: [Rigger/metal formwork erector, 索具工／金屬模板裝嵌工] }
          - { id: daily-wage-rock-breaking-driller, name: [Rock-breaking driller, 鑽破工] }
          - { id: daily-wage-structural-steel-erector, name: [Structural steel erector, 結構鋼架工] }
          - { id: daily-wage-structural-steel-welder, name: [Structural steel welder, 結構鋼材焊接工] }
          - { id: daily-wage-truck-driver, name: [Truck driver, 貨車駕駛員] }
  - id: censtatd-earnings
    name: [Median monthly earnings in construction, 建造業每月就業收入中位數]
    institution: Census and Statistics Department
    url: https://www.censtatd.gov.hk/en/web_table.html?id=210-06316
    isRefreshable: true
    groups:
      - name: [Earnings, 就業收入]
        category: wages_employment
        unit: HK$ per month
        fractionDigitCount: 0
        frequency: monthly
        note:
          - Each value covers a rolling three-month period.
          - 每個數值涵蓋連續三個月。
        series:
          - { id: construction-median-earnings, name: [Median monthly earnings in construction, 建造業每月就業收入中位數] }
  - id: site-workers
    name: [Manual workers at construction sites, 建築地盤工人數目]
    institution: Development Bureau
    url: https://www.devb.gov.hk/en/publications_and_press_releases/figures_and_statistics/number_of_manual_workers/index.html
    isRefreshable: true
    groups:
      - name: [Manual workers at construction sites, 建築地盤工人數目]
        namePrefix: [Site workers, 地盤工人]
        category: wages_employment
        unit: persons
        fractionDigitCount: 0
        frequency: quarterly
        note:
          - 'The total is the public plus the private sector, and also building plus civil engineering projects.'
          - 總計等於公營與私人地盤之和，亦等於樓宇與土木工程之和。
        series:
          - { id: site-workers-total, name: [Total, 總計] }
          - { id: site-workers-public, name: [Public sector, 公營地盤] }
          - { id: site-workers-private, name: [Private sector, 私人地盤] }
          - { id: site-workers-building, name: [Building projects, 樓宇工程] }
          - { id: site-workers-civil-engineering, name: [Civil engineering projects, 土木工程] }
